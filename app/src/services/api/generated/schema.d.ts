// Generated from server/openapi.yaml by `npm run generate`. Do not edit.

export interface paths {
    "/healthz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Reports that the process is running. */
        get: operations["getHealth"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/readyz": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Reports whether the instance can serve; 503 if the database is unreachable. */
        get: operations["getReadiness"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/register": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Starts a sign-up and e-mails a code. */
        post: operations["register"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** E-mails a sign-in code. */
        post: operations["requestCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/login": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Exchanges a code or a password for a session. */
        post: operations["login"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/auth/logout": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Revokes the session that the bearer `token` or `revocation_token` names.
         * @description Safe to repeat. Once the account is deleted, either token gets 401 `account_deleted`.
         */
        post: operations["logout"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/service": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Describes the counselling service, its opening hours and the current wait.
         * @description Needs no token. A token that is sent must be valid; a counsellor's adds the counsellor-only fields.
         */
        get: operations["getService"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/chat/socket": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /**
         * Opens a WebSocket that takes `ChatClientEvent` and sends `ChatServerEvent` text frames.
         * @description A browser, which cannot set the Authorization header, offers the subprotocols `bearer` and the token. docs/chat.md describes the protocol.
         */
        get: operations["openChatSocket"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/content-items": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists a summary of every library item, with strategies whole. */
        get: operations["listContentItems"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/content-items/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns a whole library item; 404 once it is withdrawn. */
        get: operations["getContentItem"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/quest-templates": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the quest templates of every stage. */
        get: operations["listQuestTemplates"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/media/{name}": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Serves the file of an item's `media_url` as immutable. Supports HEAD, `Range` and `If-None-Match`. */
        get: operations["getMedia"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns the caller's sign-in settings. */
        get: operations["getAccount"];
        put?: never;
        post?: never;
        /**
         * Ends any open chat and deletes every row of the account.
         * @description Every token of the account then gets 401 `account_deleted`, a repeat of this request included. A counsellor gets 403.
         */
        delete: operations["deleteAccount"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** E-mails the current address a code for `Confirmation.code`. */
        post: operations["requestConfirmationCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/password": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Sets the password. Changing an existing one ends the other sessions.
         * @description A first password needs no `confirmation` within 30 minutes of this session entering a code.
         */
        put: operations["setPassword"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/email/code": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** E-mails the new address a code for `new_email_code`. */
        post: operations["requestNewEmailCode"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/email": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /** Changes the e-mail address and ends the other sessions. */
        put: operations["changeEmail"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/two-step": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        /**
         * Turns two-step sign-in on, or replaces its recovery code, and ends the other sessions.
         * @description Needs `password` and `code`; `recovery_code` is ignored. `code` is neither needed nor checked within 30 minutes of this session entering one. An account without a password gets 409 `conflict`.
         */
        put: operations["enableTwoStep"];
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/two-step/disable": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /** Turns two-step sign-in off. */
        post: operations["disableTwoStep"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/devices": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Lists the signed-in sessions, newest first. */
        get: operations["listDevices"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/account/devices/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        get?: never;
        put?: never;
        post?: never;
        /** Ends one of the caller's sessions. */
        delete: operations["revokeDevice"];
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/export": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Returns everything stored about the member. A counsellor gets 403. */
        get: operations["exportAccount"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/delete-account": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        /** Serves the web page that deletes an account by e-mailed code. Its forms post to paths below this one. */
        get: operations["getDeletionPage"];
        put?: never;
        post?: never;
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/sync": {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        get?: never;
        put?: never;
        /**
         * Applies queued ops in order and returns the rows changed since the cursor.
         * @description An invalid op is `rejected` in `results` and never fails the request. More than 200 ops is 400 `too_many_ops`. A counsellor gets 403.
         */
        post: operations["sync"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/{collection}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description The table name, with hyphens for underscores. */
                collection: components["parameters"]["Collection"];
            };
            cookie?: never;
        };
        /** Lists the member's rows in id order. */
        get: operations["listRows"];
        put?: never;
        /**
         * Writes a row, as a `/sync` op does.
         * @description `id` and `updated_at` may be omitted; the server then supplies them. A write that loses to a newer one is 409.
         */
        post: operations["createRow"];
        delete?: never;
        options?: never;
        head?: never;
        patch?: never;
        trace?: never;
    };
    "/{collection}/{id}": {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description The table name, with hyphens for underscores. */
                collection: components["parameters"]["Collection"];
                id: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        /** Returns one row. Another member's row is 404. */
        get: operations["getRow"];
        /**
         * Replaces an existing row.
         * @description `id` and `updated_at` may be omitted. A write that loses to a newer one is 409.
         */
        put: operations["replaceRow"];
        post?: never;
        /** Deletes a row, as a `/sync` op does. */
        delete: operations["deleteRow"];
        options?: never;
        head?: never;
        /** Changes the given fields of an existing row. */
        patch: operations["updateRow"];
        trace?: never;
    };
}
export type webhooks = Record<string, never>;
export interface components {
    schemas: {
        /** @enum {string} */
        ErrorCode: "invalid_request" | "too_many_ops" | "unauthorized" | "account_deleted" | "invalid_credentials" | "invalid_code" | "invalid_recovery_code" | "password_required" | "code_required" | "confirmation_required" | "confirmation_failed" | "forbidden" | "not_found" | "method_not_allowed" | "conflict" | "body_too_large" | "validation_failed" | "date_in_future" | "date_too_old" | "row_limit_reached" | "below_minimum_age" | "rate_limited" | "too_many_attempts" | "internal_error" | "unavailable";
        Error: {
            code: components["schemas"]["ErrorCode"];
            /** @description For developers. The app chooses its own words from `code`. */
            message: string;
            field?: string;
        };
        ErrorResponse: {
            error: components["schemas"]["Error"];
        };
        Health: {
            status: string;
        };
        /** @enum {string} */
        Role: "member" | "counsellor";
        /** @enum {string} */
        AgeBand: "12-14" | "15-17" | "18-25";
        /** @enum {string} */
        Stage: "precontemplation" | "contemplation" | "preparation" | "action" | "maintenance";
        /** @enum {string} */
        FeelingTag: "anxiety" | "sadness" | "overwhelm" | "anger" | "loneliness" | "stress" | "other";
        /** @enum {string} */
        Area: "sleep" | "stress" | "habits" | "social" | "movement" | "other";
        /** @enum {string} */
        WorryStatus: "active" | "resolved";
        /** @enum {string} */
        GoalStatus: "active" | "done" | "archived";
        /** @enum {string} */
        QuestStatus: "open" | "done" | "skipped";
        /** @enum {string} */
        AvatarShape: "blob" | "cloud" | "spiky" | "drop" | "ghost" | "block" | "horned" | "fuzzy";
        /** @enum {string} */
        AvatarColour: "apricot" | "lilac" | "sky" | "lime" | "rose" | "mint" | "sun" | "slate";
        /** @enum {string} */
        AvatarEyes: "wide" | "tired" | "angry" | "calm" | "dots" | "teary";
        /** @enum {string} */
        AvatarMouth: "wavy" | "frown" | "flat" | "open" | "smile" | "gritted";
        /** Format: uuid */
        Id: string;
        /**
         * Format: date-time
         * @description RFC 3339, kept to the millisecond. `updated_at` keeps the writer's UTC offset; others return in UTC.
         */
        Timestamp: string;
        /**
         * Format: date
         * @description A local calendar date, never converted between zones.
         */
        LocalDate: string;
        ReminderTime: string;
        Nickname: string;
        WorryTitle: string;
        WorryNotes: string | null;
        Intensity: number;
        Mood: number;
        Emotion: string;
        /** @default [] */
        Emotions: components["schemas"]["Emotion"][];
        MoodNote: string | null;
        GoalTitle: string;
        TargetPerWeek: number;
        QuestSlotIndex: number;
        QuestXp: number;
        JournalPrompt: string | null;
        JournalBody: string;
        SafetyPlanLine: string;
        /** @default [] */
        SafetyPlanLines: components["schemas"]["SafetyPlanLine"][];
        ContactName: string;
        ContactPhone: string;
        Contact: {
            name: components["schemas"]["ContactName"];
            phone: components["schemas"]["ContactPhone"];
        };
        /** @default [] */
        Contacts: components["schemas"]["Contact"][];
        Avatar: {
            shape: components["schemas"]["AvatarShape"];
            colour: components["schemas"]["AvatarColour"];
            eyes: components["schemas"]["AvatarEyes"];
            mouth: components["schemas"]["AvatarMouth"];
        };
        /** @description Table `profiles`. Its id is the user id, and it cannot be deleted. */
        Profile: {
            id: components["schemas"]["Id"];
            updated_at: components["schemas"]["Timestamp"];
            nickname: components["schemas"]["Nickname"];
            age_band: components["schemas"]["AgeBand"];
            stage?: components["schemas"]["Stage"] | null;
            stage_assessed_at?: components["schemas"]["Timestamp"] | null;
            reminder_time?: components["schemas"]["ReminderTime"] | null;
            readonly role: components["schemas"]["Role"];
            readonly xp: number;
            readonly level: number;
            readonly created_at: components["schemas"]["Timestamp"];
        };
        /** @description Table `worries`. */
        Worry: {
            id: components["schemas"]["Id"];
            updated_at: components["schemas"]["Timestamp"];
            title: components["schemas"]["WorryTitle"];
            tags: components["schemas"]["FeelingTag"][];
            intensity: components["schemas"]["Intensity"];
            notes?: components["schemas"]["WorryNotes"];
            avatar: components["schemas"]["Avatar"];
            status: components["schemas"]["WorryStatus"];
            created_at?: components["schemas"]["Timestamp"];
        };
        /** @description Table `worry_ratings`. Deleted with its worry. */
        WorryRating: {
            id: components["schemas"]["Id"];
            updated_at: components["schemas"]["Timestamp"];
            worry_id: components["schemas"]["Id"];
            intensity: components["schemas"]["Intensity"];
            at: components["schemas"]["Timestamp"];
        };
        /** @description Table `mood_entries`. Natural key `mood_entries:<logged_for>`. `logged_for` is the local date of `updated_at` or one of the 7 days before it. */
        MoodEntry: {
            id: components["schemas"]["Id"];
            updated_at: components["schemas"]["Timestamp"];
            mood: components["schemas"]["Mood"];
            emotions?: components["schemas"]["Emotions"];
            note?: components["schemas"]["MoodNote"];
            worry_id?: components["schemas"]["Id"] | null;
            logged_for: components["schemas"]["LocalDate"];
            created_at?: components["schemas"]["Timestamp"];
        };
        /** @description Table `goals`. */
        Goal: {
            id: components["schemas"]["Id"];
            updated_at: components["schemas"]["Timestamp"];
            title: components["schemas"]["GoalTitle"];
            area: components["schemas"]["Area"];
            target_per_week: components["schemas"]["TargetPerWeek"];
            end_date?: components["schemas"]["LocalDate"] | null;
            status: components["schemas"]["GoalStatus"];
            created_at?: components["schemas"]["Timestamp"];
        };
        /** @description Table `goal_checks`. Natural key `goal_checks:<goal_id>:<day>`. Deleted with its goal. */
        GoalCheck: {
            id: components["schemas"]["Id"];
            updated_at: components["schemas"]["Timestamp"];
            goal_id: components["schemas"]["Id"];
            day: components["schemas"]["LocalDate"];
        };
        /** @description Table `quests`. Natural key `quests:<day>:<slot_index>`. */
        Quest: {
            id: components["schemas"]["Id"];
            updated_at: components["schemas"]["Timestamp"];
            day: components["schemas"]["LocalDate"];
            slot_index: components["schemas"]["QuestSlotIndex"];
            template_id: components["schemas"]["Id"];
            status: components["schemas"]["QuestStatus"];
            xp: components["schemas"]["QuestXp"];
        };
        /** @description Table `journal_entries`. */
        JournalEntry: {
            id: components["schemas"]["Id"];
            updated_at: components["schemas"]["Timestamp"];
            prompt?: components["schemas"]["JournalPrompt"];
            body: components["schemas"]["JournalBody"];
            created_at?: components["schemas"]["Timestamp"];
        };
        /** @description Table `favourites`. Natural key `favourites:<item_id>`. */
        Favourite: {
            id: components["schemas"]["Id"];
            updated_at: components["schemas"]["Timestamp"];
            item_id: components["schemas"]["Id"];
        };
        /** @description Table `strategy_ratings`. Unlinked when its worry is deleted. */
        StrategyRating: {
            id: components["schemas"]["Id"];
            updated_at: components["schemas"]["Timestamp"];
            item_id: components["schemas"]["Id"];
            worry_id?: components["schemas"]["Id"] | null;
            is_helpful: boolean;
            rated_at: components["schemas"]["Timestamp"];
        };
        /** @description Table `safety_plans`. Natural key `safety_plans`. */
        SafetyPlan: {
            id: components["schemas"]["Id"];
            updated_at: components["schemas"]["Timestamp"];
            warning_signs?: components["schemas"]["SafetyPlanLines"];
            coping_steps?: components["schemas"]["SafetyPlanLines"];
            people_and_places?: components["schemas"]["SafetyPlanLines"];
            safer_space?: components["schemas"]["SafetyPlanLines"];
            reasons?: components["schemas"]["SafetyPlanLines"];
            contacts?: components["schemas"]["Contacts"];
        };
        Row: components["schemas"]["Profile"] | components["schemas"]["Worry"] | components["schemas"]["WorryRating"] | components["schemas"]["MoodEntry"] | components["schemas"]["Goal"] | components["schemas"]["GoalCheck"] | components["schemas"]["Quest"] | components["schemas"]["JournalEntry"] | components["schemas"]["Favourite"] | components["schemas"]["StrategyRating"] | components["schemas"]["SafetyPlan"];
        RowPage: {
            items: components["schemas"]["Row"][];
            next_cursor: string | null;
        };
        /** @enum {string} */
        TableName: "profiles" | "worries" | "worry_ratings" | "mood_entries" | "goals" | "goal_checks" | "quests" | "journal_entries" | "favourites" | "strategy_ratings" | "safety_plans";
        /** @description Free-form, so that one invalid op cannot fail a request. The table's row schema is applied to each op. */
        Payload: unknown;
        SyncOp: {
            /** @description Opaque. A replayed id returns its first result. */
            id: string;
            table: components["schemas"]["TableName"];
            /**
             * @description `insert` and `update` both write the whole row. The payload of `delete` is `id` and `updated_at`.
             * @enum {string}
             */
            op: "insert" | "update" | "delete";
            payload: components["schemas"]["Payload"];
            /** @description When the device queued the op. The server ignores it. */
            queued_at?: unknown;
        };
        SyncRequest: {
            /** @description Opaque; null on the first sync. */
            sync_cursor?: string | null;
            ops?: components["schemas"]["SyncOp"][];
        };
        /** @enum {string} */
        OpStatus: "applied" | "superseded" | "rejected";
        OpResult: {
            id: string;
            status: components["schemas"]["OpStatus"];
            error: components["schemas"]["Error"] | null;
        };
        Change: {
            table: components["schemas"]["TableName"];
            id: components["schemas"]["Id"];
            /** @description Null if the row is deleted or was never stored. */
            row: components["schemas"]["Row"] | null;
        };
        SyncResponse: {
            results: components["schemas"]["OpResult"][];
            /** @description The rows changed since the cursor, and the current row or null for every op sent. Each appears once. */
            changes: components["schemas"]["Change"][];
            sync_cursor: string;
            has_more: boolean;
            server_time: components["schemas"]["Timestamp"];
            /** @description The request's cursor is from before a database restore. `changes` starts from the beginning, and the device must queue all its rows again with their original `updated_at`. */
            is_reset: boolean;
        };
        /** @enum {string} */
        ContentType: "article" | "video" | "podcast" | "story" | "quiz" | "app_suggestion" | "strategy";
        /** @enum {string} */
        Topic: "anxiety" | "low_mood" | "overwhelm" | "anger" | "loneliness" | "sleep" | "school" | "friends" | "family" | "safety_at_home" | "bullying" | "online_life" | "body_image" | "identity" | "grief" | "work_money" | "getting_help";
        /** @enum {string} */
        StrategyIcon: "wind" | "eye" | "list-checks" | "footprints" | "heart" | "users" | "moon" | "pencil" | "sun" | "brain" | "hand" | "snowflake" | "music" | "message-circle" | "compass" | "clock";
        /** @enum {string} */
        Activity: "breathing" | "mindfulness" | "grounding" | "thought_check" | "journal" | "mood_check_in" | "library" | "new_worry" | "safety_plan" | "goals";
        /** @description In a list, only strategies have `body_md`, and no item has `captions`, `questions` or `results`. */
        ContentItem: {
            id: components["schemas"]["Id"];
            slug: string;
            /** @description A hash that changes whenever the item or its media changes. */
            version: string;
            type: components["schemas"]["ContentType"];
            title: string;
            summary: string;
            topic: components["schemas"]["Topic"][];
            tags: components["schemas"]["FeelingTag"][];
            stages: components["schemas"]["Stage"][];
            age_bands: components["schemas"]["AgeBand"][];
            duration_s: number;
            content_note?: string;
            reviewed_by?: string;
            reviewed_on?: components["schemas"]["LocalDate"];
            /** @description Markdown; the transcript of a podcast or video. */
            body_md?: string;
            icon?: components["schemas"]["StrategyIcon"];
            steps?: components["schemas"]["StrategyStep"][];
            /** @description A path relative to the API's base URL. */
            media_url?: string;
            /** Format: int64 */
            media_size_bytes?: number;
            captions?: components["schemas"]["Caption"][];
            /** @description The https address of a suggested app. */
            url?: string;
            questions?: components["schemas"]["QuizQuestion"][];
            /** @description In ascending order of `min_score`. The last one that the total score reaches applies. */
            results?: components["schemas"]["QuizResult"][];
        };
        StrategyStep: {
            text: string;
            duration_s?: number;
        };
        Caption: {
            /** Format: double */
            start_s: number;
            /** Format: double */
            end_s: number;
            text: string;
        };
        QuizQuestion: {
            text: string;
            options: components["schemas"]["QuizOption"][];
        };
        QuizOption: {
            text: string;
            score: number;
        };
        QuizResult: {
            min_score: number;
            title: string;
            text: string;
            next_item_id: components["schemas"]["Id"];
        };
        ContentItemList: {
            version: string;
            items: components["schemas"]["ContentItem"][];
        };
        QuestTemplate: {
            id: components["schemas"]["Id"];
            title: string;
            stage: components["schemas"]["Stage"];
            area: components["schemas"]["Area"];
            xp: components["schemas"]["QuestXp"];
            activity?: components["schemas"]["Activity"];
        };
        QuestTemplateList: {
            version: string;
            items: components["schemas"]["QuestTemplate"][];
        };
        RegisterRequest: {
            nickname: components["schemas"]["Nickname"];
            age_band: components["schemas"]["AgeBand"];
            email: components["schemas"]["Email"];
        };
        CodeRequest: {
            email: components["schemas"]["Email"];
        };
        /** @description Holds `code` or `password`. With two-step sign-in it holds both, or one of them and `recovery_code`. */
        LoginRequest: {
            email: components["schemas"]["Email"];
            code?: components["schemas"]["OneTimeCode"];
            password?: string;
            recovery_code?: string;
            /** @description Cut to 60 characters. */
            device_name?: string | null;
            idempotency_key?: string;
        };
        LoginResponse: {
            token: string;
            revocation_token: string;
            profile: components["schemas"]["Profile"];
        };
        Account: {
            email: components["schemas"]["Email"];
            has_password: boolean;
            is_two_step_enabled: boolean;
        };
        /** @description Proof for a change to the account: `code`, from `POST /account/code`. With two-step sign-in, `code` and `password`, or one of them and `recovery_code`. A refused request leaves a correct code valid. */
        Confirmation: {
            code?: components["schemas"]["OneTimeCode"];
            /** @description The current password. */
            password?: string;
            recovery_code?: string;
        };
        SetPasswordRequest: {
            new_password: components["schemas"]["NewPassword"];
            confirmation?: components["schemas"]["Confirmation"];
        };
        ChangeEmailRequest: {
            new_email: components["schemas"]["Email"];
            new_email_code: components["schemas"]["OneTimeCode"];
            confirmation: components["schemas"]["Confirmation"];
        };
        RecoveryCode: {
            /** @description Five groups of four characters. Letter case, spaces and hyphens are ignored on entry. */
            recovery_code: string;
        };
        Device: {
            id: components["schemas"]["Id"];
            /** @description `device_name` at login, or empty. */
            name: string;
            is_current: boolean;
            created_at: components["schemas"]["Timestamp"];
            last_used_at: components["schemas"]["Timestamp"];
        };
        /** @description `last_sign_in_at` is the `created_at` of the account's newest session, even if that session has ended. */
        DeviceList: {
            items: components["schemas"]["Device"][];
            last_sign_in_at: components["schemas"]["Timestamp"];
        };
        /** @description Also holds one array for each synced table, under the table's name. */
        Export: {
            exported_at: components["schemas"]["Timestamp"];
            account: components["schemas"]["Account"];
            devices: components["schemas"]["Device"][];
            last_sign_in_at: components["schemas"]["Timestamp"];
            chats: components["schemas"]["ExportedChat"][];
        } & {
            [key: string]: unknown;
        };
        /** @description At most 72 bytes of UTF-8. Never trimmed. */
        NewPassword: string;
        /** @description Six digits. Spaces are ignored. */
        OneTimeCode: string;
        /** @description Trimmed and case-insensitive. */
        Email: string;
        Service: {
            name: string;
            phone_number: string;
            time_zone: string;
            minimum_age: number;
            confidentiality_limits: string;
            transcript_retention_days: number;
            is_open: boolean;
            opening_intervals: components["schemas"]["OpeningInterval"][];
            is_counsellor_available: boolean;
            wait_estimate_s: components["schemas"]["WaitEstimate"];
            server_time: components["schemas"]["Timestamp"];
            /** @description For counsellors only. */
            escalation_steps?: string[];
            /** @description For counsellors only. */
            saved_replies?: components["schemas"]["SavedReply"][];
        };
        /** @description One of the current and next 31 days' open periods, in order. Adjacent periods are merged. */
        OpeningInterval: {
            opens_at: components["schemas"]["Timestamp"];
            closes_at: components["schemas"]["Timestamp"];
        };
        SavedReply: {
            title: string;
            body: string;
        };
        /** @description Seconds. Null when no counsellor is available. */
        WaitEstimate: number | null;
        /** @enum {string} */
        ChatState: "waiting" | "active" | "closed";
        /** @enum {string} */
        ChatReturnReason: "counsellor_disconnected" | "handed_back";
        /** @enum {string} */
        ChatCloseReason: "member_ended" | "counsellor_closed" | "member_away" | "account_deleted";
        ChatBody: string;
        ChatCloseNote: string | null;
        ChatClientId: string;
        /** @enum {string} */
        ChatErrorCode: "invalid_event" | "forbidden" | "not_found" | "not_assigned" | "already_taken" | "at_capacity" | "session_closed" | "note_required" | "service_closed" | "rate_limited";
        ExportedChat: {
            id: components["schemas"]["Id"];
            state: components["schemas"]["ChatState"];
            risk_flag: boolean;
            opened_at: components["schemas"]["Timestamp"];
            closed_at: components["schemas"]["Timestamp"] | null;
            messages: components["schemas"]["ExportedChatMessage"][];
        };
        ExportedChatMessage: {
            sender_role: components["schemas"]["Role"];
            body: components["schemas"]["ChatBody"];
            sent_at: components["schemas"]["Timestamp"];
        };
        ChatClientEvent: components["schemas"]["ChatStartEvent"] | components["schemas"]["ChatEndEvent"] | components["schemas"]["ChatSendMessageEvent"] | components["schemas"]["ChatResumeEvent"] | components["schemas"]["ChatAvailabilityEvent"] | components["schemas"]["ChatAcceptEvent"] | components["schemas"]["ChatRiskFlagEvent"] | components["schemas"]["ChatRequeueEvent"] | components["schemas"]["ChatCloseEvent"] | components["schemas"]["ChatTypingEvent"] | components["schemas"]["ChatHeartbeatEvent"];
        ChatStartEvent: {
            /** @enum {string} */
            type: "start";
        };
        ChatEndEvent: {
            /** @enum {string} */
            type: "end";
            session_id: components["schemas"]["Id"];
        };
        ChatSendMessageEvent: {
            /** @enum {string} */
            type: "message";
            session_id: components["schemas"]["Id"];
            client_id: components["schemas"]["ChatClientId"];
            body: components["schemas"]["ChatBody"];
        };
        ChatResumeEvent: {
            /** @enum {string} */
            type: "resume";
            session_id: components["schemas"]["Id"];
            /** Format: int32 */
            last_sequence: number;
        };
        ChatAvailabilityEvent: {
            /** @enum {string} */
            type: "availability";
            is_available: boolean;
        };
        ChatAcceptEvent: {
            /** @enum {string} */
            type: "accept";
            session_id: components["schemas"]["Id"];
        };
        ChatRiskFlagEvent: {
            /** @enum {string} */
            type: "risk_flag";
            session_id: components["schemas"]["Id"];
            risk_flag: boolean;
        };
        ChatRequeueEvent: {
            /** @enum {string} */
            type: "requeue";
            session_id: components["schemas"]["Id"];
        };
        ChatCloseEvent: {
            /** @enum {string} */
            type: "close";
            session_id: components["schemas"]["Id"];
            note?: components["schemas"]["ChatCloseNote"];
        };
        ChatTypingEvent: {
            /** @enum {string} */
            type: "typing";
            session_id: components["schemas"]["Id"];
        };
        ChatHeartbeatEvent: {
            /** @enum {string} */
            type: "heartbeat";
        };
        ChatServerEvent: components["schemas"]["ChatReadyEvent"] | components["schemas"]["ChatSessionEvent"] | components["schemas"]["ChatQueuedEvent"] | components["schemas"]["ChatAcceptedEvent"] | components["schemas"]["ChatMessageEvent"] | components["schemas"]["ChatReturnedToWaitingEvent"] | components["schemas"]["ChatClosedEvent"] | components["schemas"]["ChatQueueEvent"] | components["schemas"]["ChatErrorEvent"] | components["schemas"]["ChatTypingEvent"] | components["schemas"]["ChatHeartbeatEvent"];
        ChatReadyEvent: {
            /** @enum {string} */
            type: "ready";
            session_ids: components["schemas"]["Id"][];
            server_time: components["schemas"]["Timestamp"];
        };
        ChatSessionEvent: {
            /** @enum {string} */
            type: "session";
            session_id: components["schemas"]["Id"];
            state: components["schemas"]["ChatState"];
            risk_flag: boolean;
            is_member_present: boolean;
            member_nickname: components["schemas"]["Nickname"] | null;
            member_age_band: components["schemas"]["AgeBand"] | null;
            counsellor_nickname: components["schemas"]["Nickname"] | null;
            opened_at: components["schemas"]["Timestamp"];
            return_reason: components["schemas"]["ChatReturnReason"] | null;
            close_reason: components["schemas"]["ChatCloseReason"] | null;
            needs_close_note: boolean;
        };
        ChatQueuedEvent: {
            /** @enum {string} */
            type: "queued";
            session_id: components["schemas"]["Id"];
            position: number;
            wait_estimate_s: components["schemas"]["WaitEstimate"];
            is_open: boolean;
        };
        ChatAcceptedEvent: {
            /** @enum {string} */
            type: "accepted";
            session_id: components["schemas"]["Id"];
            counsellor_nickname: components["schemas"]["Nickname"];
        };
        ChatMessageEvent: {
            /** @enum {string} */
            type: "message";
            session_id: components["schemas"]["Id"];
            /** Format: int32 */
            sequence: number;
            sender_role: components["schemas"]["Role"];
            client_id: components["schemas"]["ChatClientId"];
            body: components["schemas"]["ChatBody"];
            sent_at: components["schemas"]["Timestamp"];
        };
        ChatReturnedToWaitingEvent: {
            /** @enum {string} */
            type: "returned_to_waiting";
            session_id: components["schemas"]["Id"];
            reason: components["schemas"]["ChatReturnReason"];
        };
        ChatClosedEvent: {
            /** @enum {string} */
            type: "closed";
            session_id: components["schemas"]["Id"];
            reason: components["schemas"]["ChatCloseReason"];
        };
        ChatQueueEvent: {
            /** @enum {string} */
            type: "queue";
            is_available: boolean;
            items: components["schemas"]["ChatQueueItem"][];
            /** @description The length of the whole queue, of which `items` is the front. */
            item_count: number;
        };
        ChatErrorEvent: {
            /** @enum {string} */
            type: "error";
            code: components["schemas"]["ChatErrorCode"];
            /** @description For developers. */
            message: string;
            event_type?: string;
            session_id?: components["schemas"]["Id"];
            client_id?: components["schemas"]["ChatClientId"];
            field?: string;
            retry_after_s?: number;
        };
        ChatQueueItem: {
            session_id: components["schemas"]["Id"];
            state: components["schemas"]["ChatState"];
            member_nickname: components["schemas"]["Nickname"] | null;
            member_age_band: components["schemas"]["AgeBand"] | null;
            opened_at: components["schemas"]["Timestamp"];
            risk_flag: boolean;
            is_member_present: boolean;
        };
    };
    responses: {
        /** @description A failure. */
        Error: {
            headers: {
                [name: string]: unknown;
            };
            content: {
                "application/json": components["schemas"]["ErrorResponse"];
            };
        };
    };
    parameters: {
        /** @description The `version` of the list that the client has cached. */
        KnownVersion: string;
        /** @description The table name, with hyphens for underscores. */
        Collection: "profiles" | "worries" | "worry-ratings" | "mood-entries" | "goals" | "goal-checks" | "quests" | "journal-entries" | "favourites" | "strategy-ratings" | "safety-plans";
    };
    requestBodies: never;
    headers: never;
    pathItems: never;
}
export type $defs = Record<string, never>;
export interface operations {
    getHealth: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The process is running. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getReadiness: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The instance can serve. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Health"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    register: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["RegisterRequest"];
            };
        };
        responses: {
            /** @description Accepted, whether or not the address already has an account. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    requestCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description Accepted, whether or not the address has an account. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    login: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["LoginRequest"];
            };
        };
        responses: {
            /** @description The session. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["LoginResponse"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    logout: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The session is revoked. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getService: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The service. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Service"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    openChatSocket: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The socket is open. */
            101: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listContentItems: {
        parameters: {
            query?: {
                /** @description The `version` of the list that the client has cached. */
                known_version?: components["parameters"]["KnownVersion"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The whole list, unpaged. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ContentItemList"];
                };
            };
            /** @description The list still has `known_version`. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getContentItem: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The item. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["ContentItem"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listQuestTemplates: {
        parameters: {
            query?: {
                /** @description The `version` of the list that the client has cached. */
                known_version?: components["parameters"]["KnownVersion"];
            };
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The whole list, unpaged. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["QuestTemplateList"];
                };
            };
            /** @description The list still has `known_version`. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getMedia: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                name: string;
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The file. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "audio/mp4": unknown;
                    "video/mp4": unknown;
                };
            };
            /** @description The requested range. */
            206: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            /** @description The ETag matches. */
            304: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    getAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The account. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Account"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The account is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    requestConfirmationCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description Accepted. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    setPassword: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SetPasswordRequest"];
            };
        };
        responses: {
            /** @description The password is set. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    requestNewEmailCode: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["CodeRequest"];
            };
        };
        responses: {
            /** @description Accepted, whether or not the address already has an account. */
            202: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    changeEmail: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["ChangeEmailRequest"];
            };
        };
        responses: {
            /** @description The address is changed. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    enableTwoStep: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Confirmation"];
            };
        };
        responses: {
            /** @description The recovery code, which is shown only once. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RecoveryCode"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    disableTwoStep: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Confirmation"];
            };
        };
        responses: {
            /** @description Two-step sign-in is off. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    listDevices: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The sessions. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["DeviceList"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    revokeDevice: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                id: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The caller has no session with this id any more. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    exportAccount: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The export. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Export"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getDeletionPage: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The page. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "text/html": string;
                };
            };
        };
    };
    sync: {
        parameters: {
            query?: never;
            header?: never;
            path?: never;
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["SyncRequest"];
            };
        };
        responses: {
            /** @description One result for each op, and a page of changes. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["SyncResponse"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    listRows: {
        parameters: {
            query?: {
                cursor?: string;
                limit?: number;
            };
            header?: never;
            path: {
                /** @description The table name, with hyphens for underscores. */
                collection: components["parameters"]["Collection"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description A page of rows. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["RowPage"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    createRow: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description The table name, with hyphens for underscores. */
                collection: components["parameters"]["Collection"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Row"];
            };
        };
        responses: {
            /** @description The stored row. */
            201: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Row"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    getRow: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description The table name, with hyphens for underscores. */
                collection: components["parameters"]["Collection"];
                id: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The row. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Row"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    replaceRow: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description The table name, with hyphens for underscores. */
                collection: components["parameters"]["Collection"];
                id: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Row"];
            };
        };
        responses: {
            /** @description The stored row. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Row"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
    deleteRow: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description The table name, with hyphens for underscores. */
                collection: components["parameters"]["Collection"];
                id: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody?: never;
        responses: {
            /** @description The row is deleted. */
            204: {
                headers: {
                    [name: string]: unknown;
                };
                content?: never;
            };
            default: components["responses"]["Error"];
        };
    };
    updateRow: {
        parameters: {
            query?: never;
            header?: never;
            path: {
                /** @description The table name, with hyphens for underscores. */
                collection: components["parameters"]["Collection"];
                id: components["schemas"]["Id"];
            };
            cookie?: never;
        };
        requestBody: {
            content: {
                "application/json": components["schemas"]["Payload"];
            };
        };
        responses: {
            /** @description The stored row. */
            200: {
                headers: {
                    [name: string]: unknown;
                };
                content: {
                    "application/json": components["schemas"]["Row"];
                };
            };
            default: components["responses"]["Error"];
        };
    };
}
