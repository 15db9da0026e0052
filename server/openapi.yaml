openapi: 3.0.3
info:
  title: Fretless API
  version: 1.0.0
  description: |
    String lengths count Unicode code points after trimming, and no string may contain U+0000.
    A request body may be up to 2 MB. Every failure has the `ErrorResponse` body.

    The server validates synced rows against the schemas in this file, and encrypts each field whose schema is marked
    `x-encrypted` before it reaches the database.
security:
  - bearerAuth: []
tags:
  - name: health
  - name: auth
  - name: content
  - name: account
    description: The signed-in user's e-mail address, password, two-step sign-in and devices.
  - name: sync
  - name: rows
    description: One REST resource for each synced table. Members only; a counsellor gets 403.
  - name: raw
    description: Routes that the server mounts by hand, because they stream or have their own authentication.

paths:
  # Health
  /healthz:
    get:
      operationId: getHealth
      tags: [health]
      summary: Reports that the process is running.
      security: []
      responses:
        "200":
          description: The process is running.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        default: { $ref: "#/components/responses/Error" }
  /readyz:
    get:
      operationId: getReadiness
      tags: [health]
      summary: Reports whether the instance can serve; 503 if the database is unreachable.
      security: []
      responses:
        "200":
          description: The instance can serve.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Health" }
        default: { $ref: "#/components/responses/Error" }

  # Accounts
  /auth/register:
    post:
      operationId: register
      tags: [auth]
      summary: Starts a sign-up and e-mails a code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/RegisterRequest" }
      responses:
        "202":
          description: Accepted, whether or not the address already has an account.
        default: { $ref: "#/components/responses/Error" }
  /auth/code:
    post:
      operationId: requestCode
      tags: [auth]
      summary: E-mails a sign-in code.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CodeRequest" }
      responses:
        "202":
          description: Accepted, whether or not the address has an account.
        default: { $ref: "#/components/responses/Error" }
  /auth/login:
    post:
      operationId: login
      tags: [auth]
      summary: Exchanges a code or a password for a session.
      security: []
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/LoginRequest" }
      responses:
        "200":
          description: The session.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/LoginResponse" }
        default: { $ref: "#/components/responses/Error" }
  /auth/logout:
    post:
      operationId: logout
      tags: [auth, raw]
      summary: Revokes the session that the bearer `token` or `revocation_token` names.
      description: Safe to repeat. Once the account is deleted, either token gets 401 `account_deleted`.
      responses:
        "204":
          description: The session is revoked.
        default: { $ref: "#/components/responses/Error" }

  # Chat
  /service:
    get:
      operationId: getService
      tags: [raw]
      summary: Describes the counselling service, its opening hours and the current wait.
      description: Needs no token. A token that is sent must be valid; a counsellor's adds the counsellor-only fields.
      security: [{}, { bearerAuth: [] }]
      responses:
        "200":
          description: The service.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Service" }
        default: { $ref: "#/components/responses/Error" }
  /chat/socket:
    get:
      operationId: openChatSocket
      tags: [raw]
      summary: Opens a WebSocket that takes `ChatClientEvent` and sends `ChatServerEvent` text frames.
      description: >-
        A browser, which cannot set the Authorization header, offers the subprotocols `bearer` and the token.
        docs/chat.md describes the protocol.
      responses:
        "101":
          description: The socket is open.
        default: { $ref: "#/components/responses/Error" }

  # Library
  /content-items:
    get:
      operationId: listContentItems
      tags: [content]
      summary: Lists a summary of every library item, with strategies whole.
      parameters:
        - $ref: "#/components/parameters/KnownVersion"
      responses:
        "200":
          description: The whole list, unpaged.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ContentItemList" }
        "204":
          description: The list still has `known_version`.
        default: { $ref: "#/components/responses/Error" }
  /content-items/{id}:
    get:
      operationId: getContentItem
      tags: [content]
      summary: Returns a whole library item; 404 once it is withdrawn.
      parameters:
        - { name: id, in: path, required: true, schema: { $ref: "#/components/schemas/Id" } }
      responses:
        "200":
          description: The item.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/ContentItem" }
        default: { $ref: "#/components/responses/Error" }
  /quest-templates:
    get:
      operationId: listQuestTemplates
      tags: [content]
      summary: Lists the quest templates of every stage.
      parameters:
        - $ref: "#/components/parameters/KnownVersion"
      responses:
        "200":
          description: The whole list, unpaged.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/QuestTemplateList" }
        "204":
          description: The list still has `known_version`.
        default: { $ref: "#/components/responses/Error" }
  /media/{name}:
    get:
      operationId: getMedia
      tags: [content, raw]
      summary: Serves the file of an item's `media_url` as immutable. Supports HEAD, `Range` and `If-None-Match`.
      security: []
      parameters:
        - { name: name, in: path, required: true, schema: { type: string } }
      responses:
        "200":
          description: The file.
          content:
            audio/mp4: {}
            video/mp4: {}
        "206":
          description: The requested range.
        "304":
          description: The ETag matches.
        default: { $ref: "#/components/responses/Error" }
  /account:
    get:
      operationId: getAccount
      tags: [account]
      summary: Returns the caller's sign-in settings.
      responses:
        "200":
          description: The account.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Account" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteAccount
      tags: [account]
      summary: Ends any open chat and deletes every row of the account.
      description: >-
        Every token of the account then gets 401 `account_deleted`, a repeat of this request included. A counsellor
        gets 403.
      responses:
        "204":
          description: The account is deleted.
        default: { $ref: "#/components/responses/Error" }
  /account/code:
    post:
      operationId: requestConfirmationCode
      tags: [account]
      summary: E-mails the current address a code for `Confirmation.code`.
      responses:
        "202":
          description: Accepted.
        default: { $ref: "#/components/responses/Error" }
  /account/password:
    put:
      operationId: setPassword
      tags: [account]
      summary: Sets the password. Changing an existing one ends the other sessions.
      description: >-
        A first password needs no `confirmation` within 30 minutes of this session entering a code.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SetPasswordRequest" }
      responses:
        "204":
          description: The password is set.
        default: { $ref: "#/components/responses/Error" }
  /account/email/code:
    post:
      operationId: requestNewEmailCode
      tags: [account]
      summary: E-mails the new address a code for `new_email_code`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/CodeRequest" }
      responses:
        "202":
          description: Accepted, whether or not the address already has an account.
        default: { $ref: "#/components/responses/Error" }
  /account/email:
    put:
      operationId: changeEmail
      tags: [account]
      summary: Changes the e-mail address and ends the other sessions.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/ChangeEmailRequest" }
      responses:
        "204":
          description: The address is changed.
        default: { $ref: "#/components/responses/Error" }
  /account/two-step:
    put:
      operationId: enableTwoStep
      tags: [account]
      summary: Turns two-step sign-in on, or replaces its recovery code, and ends the other sessions.
      description: >-
        Needs `password` and `code`; `recovery_code` is ignored. `code` is neither needed nor checked within
        30 minutes of this session entering one. An account without a password gets 409 `conflict`.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Confirmation" }
      responses:
        "200":
          description: The recovery code, which is shown only once.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RecoveryCode" }
        default: { $ref: "#/components/responses/Error" }
  /account/two-step/disable:
    post:
      operationId: disableTwoStep
      tags: [account]
      summary: Turns two-step sign-in off.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Confirmation" }
      responses:
        "204":
          description: Two-step sign-in is off.
        default: { $ref: "#/components/responses/Error" }
  /account/devices:
    get:
      operationId: listDevices
      tags: [account]
      summary: Lists the signed-in sessions, newest first.
      responses:
        "200":
          description: The sessions.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/DeviceList" }
        default: { $ref: "#/components/responses/Error" }
  /account/devices/{id}:
    parameters:
      - { name: id, in: path, required: true, schema: { $ref: "#/components/schemas/Id" } }
    delete:
      operationId: revokeDevice
      tags: [account]
      summary: Ends one of the caller's sessions.
      responses:
        "204":
          description: The caller has no session with this id any more.
        default: { $ref: "#/components/responses/Error" }
  /export:
    get:
      operationId: exportAccount
      tags: [raw]
      summary: Returns everything stored about the member. A counsellor gets 403.
      responses:
        "200":
          description: The export.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Export" }
        default: { $ref: "#/components/responses/Error" }
  /delete-account:
    get:
      operationId: getDeletionPage
      tags: [raw]
      summary: Serves the web page that deletes an account by e-mailed code. Its forms post to paths below this one.
      security: []
      responses:
        "200":
          description: The page.
          content:
            text/html:
              schema: { type: string }

  # Synced tables
  /sync:
    post:
      operationId: sync
      tags: [sync, raw]
      summary: Applies queued ops in order and returns the rows changed since the cursor.
      description: >-
        An invalid op is `rejected` in `results` and never fails the request. More than 200 ops is 400 `too_many_ops`.
        A counsellor gets 403.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/SyncRequest" }
      responses:
        "200":
          description: One result for each op, and a page of changes.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/SyncResponse" }
        default: { $ref: "#/components/responses/Error" }
  /{collection}:
    parameters:
      - $ref: "#/components/parameters/Collection"
    get:
      operationId: listRows
      tags: [rows]
      summary: Lists the member's rows in id order.
      parameters:
        - { name: cursor, in: query, schema: { type: string } }
        - { name: limit, in: query, schema: { type: integer, minimum: 1, maximum: 500, default: 500 } }
      responses:
        "200":
          description: A page of rows.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/RowPage" }
        default: { $ref: "#/components/responses/Error" }
    post:
      operationId: createRow
      tags: [rows]
      summary: Writes a row, as a `/sync` op does.
      description: >-
        `id` and `updated_at` may be omitted; the server then supplies them. A write that loses to a newer one is 409.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Row" }
      responses:
        "201":
          description: The stored row.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Row" }
        default: { $ref: "#/components/responses/Error" }
  /{collection}/{id}:
    parameters:
      - $ref: "#/components/parameters/Collection"
      - { name: id, in: path, required: true, schema: { $ref: "#/components/schemas/Id" } }
    get:
      operationId: getRow
      tags: [rows]
      summary: Returns one row. Another member's row is 404.
      responses:
        "200":
          description: The row.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Row" }
        default: { $ref: "#/components/responses/Error" }
    put:
      operationId: replaceRow
      tags: [rows]
      summary: Replaces an existing row.
      description: >-
        `id` and `updated_at` may be omitted. A write that loses to a newer one is 409.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Row" }
      responses:
        "200":
          description: The stored row.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Row" }
        default: { $ref: "#/components/responses/Error" }
    patch:
      operationId: updateRow
      tags: [rows]
      summary: Changes the given fields of an existing row.
      requestBody:
        required: true
        content:
          application/json:
            schema: { $ref: "#/components/schemas/Payload" }
      responses:
        "200":
          description: The stored row.
          content:
            application/json:
              schema: { $ref: "#/components/schemas/Row" }
        default: { $ref: "#/components/responses/Error" }
    delete:
      operationId: deleteRow
      tags: [rows]
      summary: Deletes a row, as a `/sync` op does.
      responses:
        "204":
          description: The row is deleted.
        default: { $ref: "#/components/responses/Error" }

components:
  securitySchemes:
    bearerAuth: { type: http, scheme: bearer, bearerFormat: JWT }

  parameters:
    KnownVersion:
      name: known_version
      in: query
      description: The `version` of the list that the client has cached.
      schema: { type: string }
    Collection:
      name: collection
      in: path
      required: true
      description: The table name, with hyphens for underscores.
      schema:
        type: string
        enum:
          [
            profiles,
            worries,
            worry-ratings,
            mood-entries,
            goals,
            goal-checks,
            quests,
            journal-entries,
            favourites,
            strategy-ratings,
            safety-plans,
          ]

  responses:
    Error:
      x-go-name: Failure
      description: A failure.
      content:
        application/json:
          schema: { $ref: "#/components/schemas/ErrorResponse" }

  schemas:
    # Errors and health
    ErrorCode:
      type: string
      enum:
        - invalid_request # 400: the request is malformed
        - too_many_ops # 400
        - unauthorized # 401
        - account_deleted # 401
        - invalid_credentials # 401: wrong e-mail address or password
        - invalid_code # 401: wrong, expired or used
        - invalid_recovery_code # 401
        - password_required # 401: two-step sign-in; the code is right and stays valid
        - code_required # 401: two-step sign-in; the password is right
        - confirmation_required # 403: `field` names the missing `Confirmation` value
        - confirmation_failed # 403: `field` names the wrong `Confirmation` value, or `new_email_code`
        - forbidden # 403
        - not_found # 404
        - method_not_allowed # 405
        - conflict # 409
        - body_too_large # 413
        - validation_failed # 422: `field` names the invalid value
        - date_in_future # 422
        - date_too_old # 422
        - row_limit_reached # 422
        - below_minimum_age # 422: the whole age band is under the service's minimum age
        - rate_limited # 429
        - too_many_attempts # 429: the address has used its wrong codes or passwords for the day
        - internal_error # 500
        - unavailable # 503
    Error:
      type: object
      required: [code, message]
      properties:
        code: { $ref: "#/components/schemas/ErrorCode" }
        message: { type: string, description: For developers. The app chooses its own words from `code`. }
        field: { type: string }
    ErrorResponse:
      type: object
      required: [error]
      properties:
        error: { $ref: "#/components/schemas/Error" }
    Health:
      type: object
      required: [status]
      properties:
        status: { type: string }

    # Enums
    Role: { type: string, enum: [member, counsellor] }
    AgeBand: { type: string, enum: ["12-14", "15-17", "18-25"] }
    Stage: { type: string, enum: [precontemplation, contemplation, preparation, action, maintenance] }
    FeelingTag: { type: string, enum: [anxiety, sadness, overwhelm, anger, loneliness, stress, other] }
    Area: { type: string, enum: [sleep, stress, habits, social, movement, other] }
    WorryStatus: { type: string, enum: [active, resolved] }
    GoalStatus: { type: string, enum: [active, done, archived] }
    QuestStatus: { type: string, enum: [open, done, skipped] }
    AvatarShape: { type: string, enum: [blob, cloud, spiky, drop, ghost, block, horned, fuzzy] }
    AvatarColour: { type: string, enum: [apricot, lilac, sky, lime, rose, mint, sun, slate] }
    AvatarEyes: { type: string, enum: [wide, tired, angry, calm, dots, teary] }
    AvatarMouth: { type: string, enum: [wavy, frown, flat, open, smile, gritted] }

    # Values and their limits
    Id: { type: string, format: uuid }
    Timestamp:
      type: string
      format: date-time
      description: RFC 3339, kept to the millisecond. `updated_at` keeps the writer's UTC offset; others return in UTC.
    LocalDate: { type: string, format: date, description: "A local calendar date, never converted between zones." }
    ReminderTime: { type: string, pattern: "^([01][0-9]|2[0-3]):[0-5][0-9]$" }
    Nickname: { type: string, minLength: 1, maxLength: 30 }
    WorryTitle: { type: string, minLength: 1, maxLength: 60, x-encrypted: true }
    WorryNotes: { type: string, maxLength: 2000, nullable: true, x-encrypted: true }
    Intensity: { type: integer, minimum: 1, maximum: 10 }
    Mood: { type: integer, minimum: 1, maximum: 5 }
    Emotion: { type: string, minLength: 1, maxLength: 30 }
    Emotions:
      { type: array, maxItems: 3, items: { $ref: "#/components/schemas/Emotion" }, default: [], x-encrypted: true }
    MoodNote: { type: string, maxLength: 500, nullable: true, x-encrypted: true }
    GoalTitle: { type: string, minLength: 1, maxLength: 80, x-encrypted: true }
    TargetPerWeek: { type: integer, minimum: 1, maximum: 7 }
    QuestSlotIndex: { type: integer, minimum: 0, maximum: 2 }
    QuestXp: { type: integer, minimum: 0, maximum: 50 }
    JournalPrompt: { type: string, maxLength: 300, nullable: true, x-encrypted: true }
    JournalBody: { type: string, minLength: 1, maxLength: 20000, x-encrypted: true }
    SafetyPlanLine: { type: string, minLength: 1, maxLength: 300 }
    SafetyPlanLines:
      {
        type: array,
        maxItems: 20,
        items: { $ref: "#/components/schemas/SafetyPlanLine" },
        default: [],
        x-encrypted: true,
      }
    ContactName: { type: string, maxLength: 60 }
    ContactPhone: { type: string, maxLength: 30 }
    Contact:
      type: object
      required: [name, phone]
      properties:
        name: { $ref: "#/components/schemas/ContactName" }
        phone: { $ref: "#/components/schemas/ContactPhone" }
    Contacts:
      { type: array, maxItems: 20, items: { $ref: "#/components/schemas/Contact" }, default: [], x-encrypted: true }
    Avatar:
      type: object
      required: [shape, colour, eyes, mouth]
      properties:
        shape: { $ref: "#/components/schemas/AvatarShape" }
        colour: { $ref: "#/components/schemas/AvatarColour" }
        eyes: { $ref: "#/components/schemas/AvatarEyes" }
        mouth: { $ref: "#/components/schemas/AvatarMouth" }

    # Rows. In a write, unknown and read-only fields are ignored, an omitted nullable field is null, and an omitted
    # `created_at` is `updated_at`. The first write fixes `created_at`. A response holds every field.
    # Natural-key ids are UUIDv5 with the user id as namespace.
    Profile:
      description: Table `profiles`. Its id is the user id, and it cannot be deleted.
      type: object
      required: [id, updated_at, nickname, age_band, role, xp, level, created_at]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        updated_at: { $ref: "#/components/schemas/Timestamp" }
        nickname: { $ref: "#/components/schemas/Nickname" }
        age_band: { $ref: "#/components/schemas/AgeBand" }
        stage: { allOf: [{ $ref: "#/components/schemas/Stage" }], nullable: true }
        stage_assessed_at: { allOf: [{ $ref: "#/components/schemas/Timestamp" }], nullable: true }
        reminder_time: { allOf: [{ $ref: "#/components/schemas/ReminderTime" }], nullable: true }
        role: { allOf: [{ $ref: "#/components/schemas/Role" }], readOnly: true }
        xp: { type: integer, readOnly: true }
        level: { type: integer, readOnly: true }
        created_at: { allOf: [{ $ref: "#/components/schemas/Timestamp" }], readOnly: true }
    Worry:
      description: Table `worries`.
      type: object
      required: [id, updated_at, title, tags, intensity, avatar, status]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        updated_at: { $ref: "#/components/schemas/Timestamp" }
        title: { $ref: "#/components/schemas/WorryTitle" }
        tags: { type: array, minItems: 1, maxItems: 7, items: { $ref: "#/components/schemas/FeelingTag" } }
        intensity: { $ref: "#/components/schemas/Intensity" }
        notes: { $ref: "#/components/schemas/WorryNotes" }
        avatar: { $ref: "#/components/schemas/Avatar" }
        status: { $ref: "#/components/schemas/WorryStatus" }
        created_at: { $ref: "#/components/schemas/Timestamp" }
    WorryRating:
      description: Table `worry_ratings`. Deleted with its worry.
      type: object
      required: [id, updated_at, worry_id, intensity, at]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        updated_at: { $ref: "#/components/schemas/Timestamp" }
        worry_id: { $ref: "#/components/schemas/Id" }
        intensity: { $ref: "#/components/schemas/Intensity" }
        at: { $ref: "#/components/schemas/Timestamp" }
    MoodEntry:
      description: >-
        Table `mood_entries`. Natural key `mood_entries:<logged_for>`. `logged_for` is the local date of `updated_at` or
        one of the 7 days before it.
      type: object
      required: [id, updated_at, mood, logged_for]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        updated_at: { $ref: "#/components/schemas/Timestamp" }
        mood: { $ref: "#/components/schemas/Mood" }
        emotions: { $ref: "#/components/schemas/Emotions" }
        note: { $ref: "#/components/schemas/MoodNote" }
        worry_id: { allOf: [{ $ref: "#/components/schemas/Id" }], nullable: true }
        logged_for: { $ref: "#/components/schemas/LocalDate" }
        created_at: { $ref: "#/components/schemas/Timestamp" }
    Goal:
      description: Table `goals`.
      type: object
      required: [id, updated_at, title, area, target_per_week, status]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        updated_at: { $ref: "#/components/schemas/Timestamp" }
        title: { $ref: "#/components/schemas/GoalTitle" }
        area: { $ref: "#/components/schemas/Area" }
        target_per_week: { $ref: "#/components/schemas/TargetPerWeek" }
        end_date: { allOf: [{ $ref: "#/components/schemas/LocalDate" }], nullable: true }
        status: { $ref: "#/components/schemas/GoalStatus" }
        created_at: { $ref: "#/components/schemas/Timestamp" }
    GoalCheck:
      description: Table `goal_checks`. Natural key `goal_checks:<goal_id>:<day>`. Deleted with its goal.
      type: object
      required: [id, updated_at, goal_id, day]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        updated_at: { $ref: "#/components/schemas/Timestamp" }
        goal_id: { $ref: "#/components/schemas/Id" }
        day: { $ref: "#/components/schemas/LocalDate" }
    Quest:
      description: Table `quests`. Natural key `quests:<day>:<slot_index>`.
      type: object
      required: [id, updated_at, day, slot_index, template_id, status, xp]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        updated_at: { $ref: "#/components/schemas/Timestamp" }
        day: { $ref: "#/components/schemas/LocalDate" }
        slot_index: { $ref: "#/components/schemas/QuestSlotIndex" }
        template_id: { $ref: "#/components/schemas/Id" }
        status: { $ref: "#/components/schemas/QuestStatus" }
        xp: { $ref: "#/components/schemas/QuestXp" }
    JournalEntry:
      description: Table `journal_entries`.
      type: object
      required: [id, updated_at, body]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        updated_at: { $ref: "#/components/schemas/Timestamp" }
        prompt: { $ref: "#/components/schemas/JournalPrompt" }
        body: { $ref: "#/components/schemas/JournalBody" }
        created_at: { $ref: "#/components/schemas/Timestamp" }
    Favourite:
      description: Table `favourites`. Natural key `favourites:<item_id>`.
      type: object
      required: [id, updated_at, item_id]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        updated_at: { $ref: "#/components/schemas/Timestamp" }
        item_id: { $ref: "#/components/schemas/Id" }
    StrategyRating:
      description: Table `strategy_ratings`. Unlinked when its worry is deleted.
      type: object
      required: [id, updated_at, item_id, is_helpful, rated_at]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        updated_at: { $ref: "#/components/schemas/Timestamp" }
        item_id: { $ref: "#/components/schemas/Id" }
        worry_id: { allOf: [{ $ref: "#/components/schemas/Id" }], nullable: true }
        is_helpful: { type: boolean }
        rated_at: { $ref: "#/components/schemas/Timestamp" }
    SafetyPlan:
      description: Table `safety_plans`. Natural key `safety_plans`.
      type: object
      required: [id, updated_at]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        updated_at: { $ref: "#/components/schemas/Timestamp" }
        warning_signs: { $ref: "#/components/schemas/SafetyPlanLines" }
        coping_steps: { $ref: "#/components/schemas/SafetyPlanLines" }
        people_and_places: { $ref: "#/components/schemas/SafetyPlanLines" }
        safer_space: { $ref: "#/components/schemas/SafetyPlanLines" }
        reasons: { $ref: "#/components/schemas/SafetyPlanLines" }
        contacts: { $ref: "#/components/schemas/Contacts" }
    Row:
      x-go-type: map[string]any
      anyOf:
        - $ref: "#/components/schemas/Profile"
        - $ref: "#/components/schemas/Worry"
        - $ref: "#/components/schemas/WorryRating"
        - $ref: "#/components/schemas/MoodEntry"
        - $ref: "#/components/schemas/Goal"
        - $ref: "#/components/schemas/GoalCheck"
        - $ref: "#/components/schemas/Quest"
        - $ref: "#/components/schemas/JournalEntry"
        - $ref: "#/components/schemas/Favourite"
        - $ref: "#/components/schemas/StrategyRating"
        - $ref: "#/components/schemas/SafetyPlan"
    RowPage:
      type: object
      required: [items, next_cursor]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Row" } }
        next_cursor: { type: string, nullable: true }

    # Sync
    TableName:
      type: string
      enum:
        [
          profiles,
          worries,
          worry_ratings,
          mood_entries,
          goals,
          goal_checks,
          quests,
          journal_entries,
          favourites,
          strategy_ratings,
          safety_plans,
        ]
    Payload:
      description: Free-form, so that one invalid op cannot fail a request. The table's row schema is applied to each op.
      x-go-type: json.RawMessage
    SyncOp:
      type: object
      required: [id, table, op, payload]
      properties:
        id: { type: string, minLength: 1, maxLength: 128, description: Opaque. A replayed id returns its first result. }
        table: { allOf: [{ $ref: "#/components/schemas/TableName" }], x-go-type: string }
        op:
          type: string
          enum: [insert, update, delete]
          description: "`insert` and `update` both write the whole row. The payload of `delete` is `id` and `updated_at`."
        payload: { $ref: "#/components/schemas/Payload" }
        queued_at: { description: When the device queued the op. The server ignores it. }
    SyncRequest:
      type: object
      properties:
        sync_cursor: { type: string, nullable: true, description: Opaque; null on the first sync. }
        ops:
          {
            type: array,
            maxItems: 200,
            items: { $ref: "#/components/schemas/SyncOp" },
            x-go-type-skip-optional-pointer: true,
          }
    OpStatus: { type: string, enum: [applied, superseded, rejected] }
    OpResult:
      type: object
      required: [id, status, error]
      properties:
        id: { type: string }
        status: { $ref: "#/components/schemas/OpStatus" }
        error: { allOf: [{ $ref: "#/components/schemas/Error" }], nullable: true }
    Change:
      type: object
      required: [table, id, row]
      properties:
        table: { $ref: "#/components/schemas/TableName" }
        id: { $ref: "#/components/schemas/Id" }
        row:
          {
            allOf: [{ $ref: "#/components/schemas/Row" }],
            nullable: true,
            description: Null if the row is deleted or was never stored.,
            x-go-type: any,
            x-go-type-skip-optional-pointer: true,
          }
    SyncResponse:
      type: object
      required: [results, changes, sync_cursor, has_more, server_time, is_reset]
      properties:
        results: { type: array, items: { $ref: "#/components/schemas/OpResult" } }
        changes:
          description: The rows changed since the cursor, and the current row or null for every op sent. Each appears once.
          type: array
          maxItems: 500
          items: { $ref: "#/components/schemas/Change" }
        sync_cursor: { type: string }
        has_more: { type: boolean }
        server_time: { $ref: "#/components/schemas/Timestamp" }
        is_reset:
          type: boolean
          description: >-
            The request's cursor is from before a database restore. `changes` starts from the beginning, and the device
            must queue all its rows again with their original `updated_at`.

    # Library
    ContentType: { type: string, enum: [article, video, podcast, story, quiz, app_suggestion, strategy] }
    Topic:
      type: string
      enum:
        - anxiety
        - low_mood
        - overwhelm
        - anger
        - loneliness
        - sleep
        - school
        - friends
        - family
        - safety_at_home
        - bullying
        - online_life
        - body_image
        - identity
        - grief
        - work_money
        - getting_help
    StrategyIcon:
      type: string
      enum:
        - wind
        - eye
        - list-checks
        - footprints
        - heart
        - users
        - moon
        - pencil
        - sun
        - brain
        - hand
        - snowflake
        - music
        - message-circle
        - compass
        - clock
    Activity:
      type: string
      enum:
        - breathing
        - mindfulness
        - grounding
        - thought_check
        - journal
        - mood_check_in
        - library
        - new_worry
        - safety_plan
        - goals
    ContentItem:
      type: object
      description: In a list, only strategies have `body_md`, and no item has `captions`, `questions` or `results`.
      required: [id, slug, version, type, title, summary, topic, tags, stages, age_bands, duration_s]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        slug: { type: string }
        version: { type: string, description: A hash that changes whenever the item or its media changes. }
        type: { $ref: "#/components/schemas/ContentType" }
        title: { type: string }
        summary: { type: string }
        topic: { type: array, items: { $ref: "#/components/schemas/Topic" } }
        tags: { type: array, items: { $ref: "#/components/schemas/FeelingTag" } }
        stages: { type: array, items: { $ref: "#/components/schemas/Stage" } }
        age_bands: { type: array, items: { $ref: "#/components/schemas/AgeBand" } }
        duration_s: { type: integer }
        content_note: { type: string }
        reviewed_by: { type: string }
        reviewed_on: { $ref: "#/components/schemas/LocalDate" }
        body_md: { type: string, description: Markdown; the transcript of a podcast or video. }
        icon: { $ref: "#/components/schemas/StrategyIcon" }
        steps: { type: array, items: { $ref: "#/components/schemas/StrategyStep" } }
        media_url: { type: string, description: A path relative to the API's base URL. }
        media_size_bytes: { type: integer, format: int64 }
        captions: { type: array, items: { $ref: "#/components/schemas/Caption" } }
        url: { type: string, description: The https address of a suggested app. }
        questions: { type: array, items: { $ref: "#/components/schemas/QuizQuestion" } }
        results:
          type: array
          description: In ascending order of `min_score`. The last one that the total score reaches applies.
          items: { $ref: "#/components/schemas/QuizResult" }
    StrategyStep:
      type: object
      required: [text]
      properties:
        text: { type: string }
        duration_s: { type: integer }
    Caption:
      type: object
      required: [start_s, end_s, text]
      properties:
        start_s: { type: number, format: double }
        end_s: { type: number, format: double }
        text: { type: string }
    QuizQuestion:
      type: object
      required: [text, options]
      properties:
        text: { type: string }
        options: { type: array, items: { $ref: "#/components/schemas/QuizOption" } }
    QuizOption:
      type: object
      required: [text, score]
      properties:
        text: { type: string }
        score: { type: integer }
    QuizResult:
      type: object
      required: [min_score, title, text, next_item_id]
      properties:
        min_score: { type: integer }
        title: { type: string }
        text: { type: string }
        next_item_id: { $ref: "#/components/schemas/Id" }
    ContentItemList:
      type: object
      required: [version, items]
      properties:
        version: { type: string }
        items: { type: array, items: { $ref: "#/components/schemas/ContentItem" } }
    QuestTemplate:
      type: object
      required: [id, title, stage, area, xp]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        title: { type: string }
        stage: { $ref: "#/components/schemas/Stage" }
        area: { $ref: "#/components/schemas/Area" }
        xp: { $ref: "#/components/schemas/QuestXp" }
        activity: { $ref: "#/components/schemas/Activity" }
    QuestTemplateList:
      type: object
      required: [version, items]
      properties:
        version: { type: string }
        items: { type: array, items: { $ref: "#/components/schemas/QuestTemplate" } }

    # Accounts
    RegisterRequest:
      type: object
      required: [nickname, age_band, email]
      properties:
        nickname: { $ref: "#/components/schemas/Nickname" }
        age_band: { $ref: "#/components/schemas/AgeBand" }
        email: { $ref: "#/components/schemas/Email" }
    CodeRequest:
      type: object
      required: [email]
      properties:
        email: { $ref: "#/components/schemas/Email" }
    LoginRequest:
      description: >-
        Holds `code` or `password`. With two-step sign-in it holds both, or one of them and `recovery_code`.
      type: object
      required: [email]
      properties:
        email: { $ref: "#/components/schemas/Email" }
        code: { $ref: "#/components/schemas/OneTimeCode" }
        password: { type: string }
        recovery_code: { type: string }
        device_name: { type: string, nullable: true, description: Cut to 60 characters. }
        idempotency_key: { type: string, maxLength: 128 }
    LoginResponse:
      type: object
      required: [token, revocation_token, profile]
      properties:
        token: { type: string }
        revocation_token: { type: string }
        profile: { $ref: "#/components/schemas/Profile" }
    Account:
      type: object
      required: [email, has_password, is_two_step_enabled]
      properties:
        email: { $ref: "#/components/schemas/Email" }
        has_password: { type: boolean }
        is_two_step_enabled: { type: boolean }
    Confirmation:
      description: >-
        Proof for a change to the account: `code`, from `POST /account/code`. With two-step sign-in, `code` and
        `password`, or one of them and `recovery_code`. A refused request leaves a correct code valid.
      type: object
      properties:
        code: { $ref: "#/components/schemas/OneTimeCode" }
        password: { type: string, description: The current password. }
        recovery_code: { type: string }
    SetPasswordRequest:
      type: object
      required: [new_password]
      properties:
        new_password: { $ref: "#/components/schemas/NewPassword" }
        confirmation: { $ref: "#/components/schemas/Confirmation" }
    ChangeEmailRequest:
      type: object
      required: [new_email, new_email_code, confirmation]
      properties:
        new_email: { $ref: "#/components/schemas/Email" }
        new_email_code: { $ref: "#/components/schemas/OneTimeCode" }
        confirmation: { $ref: "#/components/schemas/Confirmation" }
    RecoveryCode:
      type: object
      required: [recovery_code]
      properties:
        recovery_code:
          type: string
          description: Five groups of four characters. Letter case, spaces and hyphens are ignored on entry.
    Device:
      type: object
      required: [id, name, is_current, created_at, last_used_at]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        name: { type: string, description: "`device_name` at login, or empty." }
        is_current: { type: boolean }
        created_at: { $ref: "#/components/schemas/Timestamp" }
        last_used_at: { $ref: "#/components/schemas/Timestamp" }
    DeviceList:
      type: object
      description: "`last_sign_in_at` is the `created_at` of the account's newest session, even if that session has ended."
      required: [items, last_sign_in_at]
      properties:
        items: { type: array, items: { $ref: "#/components/schemas/Device" } }
        last_sign_in_at: { $ref: "#/components/schemas/Timestamp" }
    Export:
      description: Also holds one array for each synced table, under the table's name.
      type: object
      required: [exported_at, account, devices, last_sign_in_at, chats]
      additionalProperties: true
      properties:
        exported_at: { $ref: "#/components/schemas/Timestamp" }
        account: { $ref: "#/components/schemas/Account" }
        devices: { type: array, items: { $ref: "#/components/schemas/Device" } }
        last_sign_in_at: { $ref: "#/components/schemas/Timestamp" }
        chats: { type: array, items: { $ref: "#/components/schemas/ExportedChat" } }
    NewPassword: { type: string, minLength: 10, description: At most 72 bytes of UTF-8. Never trimmed. }
    OneTimeCode: { type: string, description: Six digits. Spaces are ignored. }
    Email: { type: string, maxLength: 254, description: Trimmed and case-insensitive. }

    # Chat
    Service:
      type: object
      required:
        [
          name,
          phone_number,
          time_zone,
          minimum_age,
          confidentiality_limits,
          transcript_retention_days,
          is_open,
          opening_intervals,
          is_counsellor_available,
          wait_estimate_s,
          server_time,
        ]
      properties:
        name: { type: string }
        phone_number: { type: string }
        time_zone: { type: string }
        minimum_age: { type: integer }
        confidentiality_limits: { type: string }
        transcript_retention_days: { type: integer }
        is_open: { type: boolean }
        opening_intervals: { type: array, items: { $ref: "#/components/schemas/OpeningInterval" } }
        is_counsellor_available: { type: boolean }
        wait_estimate_s: { $ref: "#/components/schemas/WaitEstimate" }
        server_time: { $ref: "#/components/schemas/Timestamp" }
        escalation_steps: { type: array, items: { type: string }, description: For counsellors only. }
        saved_replies:
          { type: array, items: { $ref: "#/components/schemas/SavedReply" }, description: For counsellors only. }
    OpeningInterval:
      description: One of the current and next 31 days' open periods, in order. Adjacent periods are merged.
      type: object
      required: [opens_at, closes_at]
      properties:
        opens_at: { $ref: "#/components/schemas/Timestamp" }
        closes_at: { $ref: "#/components/schemas/Timestamp" }
    SavedReply:
      type: object
      required: [title, body]
      properties:
        title: { type: string }
        body: { type: string }
    WaitEstimate: { type: integer, nullable: true, description: Seconds. Null when no counsellor is available. }
    ChatState: { type: string, enum: [waiting, active, closed] }
    ChatReturnReason: { type: string, enum: [counsellor_disconnected, handed_back] }
    ChatCloseReason: { type: string, enum: [member_ended, counsellor_closed, member_away, account_deleted] }
    ChatBody: { type: string, minLength: 1, maxLength: 2000 }
    ChatCloseNote: { type: string, maxLength: 2000, nullable: true }
    ChatClientId: { type: string, pattern: "^[ -~]{1,64}$" }
    ChatErrorCode:
      type: string
      enum:
        - invalid_event
        - forbidden
        - not_found
        - not_assigned
        - already_taken
        - at_capacity
        - session_closed
        - note_required
        - service_closed
        - rate_limited
    ExportedChat:
      type: object
      required: [id, state, risk_flag, opened_at, closed_at, messages]
      properties:
        id: { $ref: "#/components/schemas/Id" }
        state: { $ref: "#/components/schemas/ChatState" }
        risk_flag: { type: boolean }
        opened_at: { $ref: "#/components/schemas/Timestamp" }
        closed_at: { allOf: [$ref: "#/components/schemas/Timestamp"], nullable: true }
        messages: { type: array, items: { $ref: "#/components/schemas/ExportedChatMessage" } }
    ExportedChatMessage:
      type: object
      required: [sender_role, body, sent_at]
      properties:
        sender_role: { $ref: "#/components/schemas/Role" }
        body: { $ref: "#/components/schemas/ChatBody" }
        sent_at: { $ref: "#/components/schemas/Timestamp" }

    # Chat events from the client
    ChatClientEvent:
      oneOf:
        - $ref: "#/components/schemas/ChatStartEvent"
        - $ref: "#/components/schemas/ChatEndEvent"
        - $ref: "#/components/schemas/ChatSendMessageEvent"
        - $ref: "#/components/schemas/ChatResumeEvent"
        - $ref: "#/components/schemas/ChatAvailabilityEvent"
        - $ref: "#/components/schemas/ChatAcceptEvent"
        - $ref: "#/components/schemas/ChatRiskFlagEvent"
        - $ref: "#/components/schemas/ChatRequeueEvent"
        - $ref: "#/components/schemas/ChatCloseEvent"
        - $ref: "#/components/schemas/ChatTypingEvent"
        - $ref: "#/components/schemas/ChatHeartbeatEvent"
    ChatStartEvent:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [start] }
    ChatEndEvent:
      type: object
      required: [type, session_id]
      properties:
        type: { type: string, enum: [end] }
        session_id: { $ref: "#/components/schemas/Id" }
    ChatSendMessageEvent:
      type: object
      required: [type, session_id, client_id, body]
      properties:
        type: { type: string, enum: [message] }
        session_id: { $ref: "#/components/schemas/Id" }
        client_id: { $ref: "#/components/schemas/ChatClientId" }
        body: { $ref: "#/components/schemas/ChatBody" }
    ChatResumeEvent:
      type: object
      required: [type, session_id, last_sequence]
      properties:
        type: { type: string, enum: [resume] }
        session_id: { $ref: "#/components/schemas/Id" }
        last_sequence: { type: integer, format: int32, minimum: 0 }
    ChatAvailabilityEvent:
      type: object
      required: [type, is_available]
      properties:
        type: { type: string, enum: [availability] }
        is_available: { type: boolean }
    ChatAcceptEvent:
      type: object
      required: [type, session_id]
      properties:
        type: { type: string, enum: [accept] }
        session_id: { $ref: "#/components/schemas/Id" }
    ChatRiskFlagEvent:
      type: object
      required: [type, session_id, risk_flag]
      properties:
        type: { type: string, enum: [risk_flag] }
        session_id: { $ref: "#/components/schemas/Id" }
        risk_flag: { type: boolean }
    ChatRequeueEvent:
      type: object
      required: [type, session_id]
      properties:
        type: { type: string, enum: [requeue] }
        session_id: { $ref: "#/components/schemas/Id" }
    ChatCloseEvent:
      type: object
      required: [type, session_id]
      properties:
        type: { type: string, enum: [close] }
        session_id: { $ref: "#/components/schemas/Id" }
        note: { $ref: "#/components/schemas/ChatCloseNote" }

    # Chat events in both directions
    ChatTypingEvent:
      type: object
      required: [type, session_id]
      properties:
        type: { type: string, enum: [typing] }
        session_id: { $ref: "#/components/schemas/Id" }
    ChatHeartbeatEvent:
      type: object
      required: [type]
      properties:
        type: { type: string, enum: [heartbeat] }

    # Chat events from the server
    ChatServerEvent:
      oneOf:
        - $ref: "#/components/schemas/ChatReadyEvent"
        - $ref: "#/components/schemas/ChatSessionEvent"
        - $ref: "#/components/schemas/ChatQueuedEvent"
        - $ref: "#/components/schemas/ChatAcceptedEvent"
        - $ref: "#/components/schemas/ChatMessageEvent"
        - $ref: "#/components/schemas/ChatReturnedToWaitingEvent"
        - $ref: "#/components/schemas/ChatClosedEvent"
        - $ref: "#/components/schemas/ChatQueueEvent"
        - $ref: "#/components/schemas/ChatErrorEvent"
        - $ref: "#/components/schemas/ChatTypingEvent"
        - $ref: "#/components/schemas/ChatHeartbeatEvent"
    ChatReadyEvent:
      type: object
      required: [type, session_ids, server_time]
      properties:
        type: { type: string, enum: [ready] }
        session_ids: { type: array, items: { $ref: "#/components/schemas/Id" } }
        server_time: { $ref: "#/components/schemas/Timestamp" }
    ChatSessionEvent:
      type: object
      required:
        [
          type,
          session_id,
          state,
          risk_flag,
          is_member_present,
          member_nickname,
          member_age_band,
          counsellor_nickname,
          opened_at,
          return_reason,
          close_reason,
          needs_close_note,
        ]
      properties:
        type: { type: string, enum: [session] }
        session_id: { $ref: "#/components/schemas/Id" }
        state: { $ref: "#/components/schemas/ChatState" }
        risk_flag: { type: boolean }
        is_member_present: { type: boolean }
        member_nickname: { allOf: [$ref: "#/components/schemas/Nickname"], nullable: true }
        member_age_band: { allOf: [$ref: "#/components/schemas/AgeBand"], nullable: true }
        counsellor_nickname: { allOf: [$ref: "#/components/schemas/Nickname"], nullable: true }
        opened_at: { $ref: "#/components/schemas/Timestamp" }
        return_reason: { allOf: [$ref: "#/components/schemas/ChatReturnReason"], nullable: true }
        close_reason: { allOf: [$ref: "#/components/schemas/ChatCloseReason"], nullable: true }
        needs_close_note: { type: boolean }
    ChatQueuedEvent:
      type: object
      required: [type, session_id, position, wait_estimate_s, is_open]
      properties:
        type: { type: string, enum: [queued] }
        session_id: { $ref: "#/components/schemas/Id" }
        position: { type: integer, minimum: 1 }
        wait_estimate_s: { $ref: "#/components/schemas/WaitEstimate" }
        is_open: { type: boolean }
    ChatAcceptedEvent:
      type: object
      required: [type, session_id, counsellor_nickname]
      properties:
        type: { type: string, enum: [accepted] }
        session_id: { $ref: "#/components/schemas/Id" }
        counsellor_nickname: { $ref: "#/components/schemas/Nickname" }
    ChatMessageEvent:
      type: object
      required: [type, session_id, sequence, sender_role, client_id, body, sent_at]
      properties:
        type: { type: string, enum: [message] }
        session_id: { $ref: "#/components/schemas/Id" }
        sequence: { type: integer, format: int32, minimum: 1 }
        sender_role: { $ref: "#/components/schemas/Role" }
        client_id: { $ref: "#/components/schemas/ChatClientId" }
        body: { $ref: "#/components/schemas/ChatBody" }
        sent_at: { $ref: "#/components/schemas/Timestamp" }
    ChatReturnedToWaitingEvent:
      type: object
      required: [type, session_id, reason]
      properties:
        type: { type: string, enum: [returned_to_waiting] }
        session_id: { $ref: "#/components/schemas/Id" }
        reason: { $ref: "#/components/schemas/ChatReturnReason" }
    ChatClosedEvent:
      type: object
      required: [type, session_id, reason]
      properties:
        type: { type: string, enum: [closed] }
        session_id: { $ref: "#/components/schemas/Id" }
        reason: { $ref: "#/components/schemas/ChatCloseReason" }
    ChatQueueEvent:
      type: object
      required: [type, is_available, items, item_count]
      properties:
        type: { type: string, enum: [queue] }
        is_available: { type: boolean }
        items: { type: array, items: { $ref: "#/components/schemas/ChatQueueItem" }, maxItems: 100 }
        item_count: { type: integer, description: "The length of the whole queue, of which `items` is the front." }
    ChatErrorEvent:
      type: object
      required: [type, code, message]
      properties:
        type: { type: string, enum: [error] }
        code: { $ref: "#/components/schemas/ChatErrorCode" }
        message: { type: string, description: For developers. }
        event_type: { type: string }
        session_id: { $ref: "#/components/schemas/Id" }
        client_id: { $ref: "#/components/schemas/ChatClientId" }
        field: { type: string }
        retry_after_s: { type: integer }
    ChatQueueItem:
      type: object
      required: [session_id, state, member_nickname, member_age_band, opened_at, risk_flag, is_member_present]
      properties:
        session_id: { $ref: "#/components/schemas/Id" }
        state: { $ref: "#/components/schemas/ChatState" }
        member_nickname: { allOf: [$ref: "#/components/schemas/Nickname"], nullable: true }
        member_age_band: { allOf: [$ref: "#/components/schemas/AgeBand"], nullable: true }
        opened_at: { $ref: "#/components/schemas/Timestamp" }
        risk_flag: { type: boolean }
        is_member_present: { type: boolean }
