package datasync

import (
	"fmt"
	"strings"
	"time"

	"github.com/google/uuid"

	"fretless/internal/api"
	"fretless/internal/apperror"
)

const maxMoodAgeDays = 7

// table describes one synced table. Its fields, their limits and which of them are encrypted come from schemaName
// in openapi.yaml, and its SQL is built from those fields.
type table struct {
	name       api.TableName
	schemaName string
	// naturalKey lists the fields that identify a row. It is nil if rows have random ids, and empty if a member has
	// at most one row.
	naturalKey []string
	parent     *parentLink
	// affectsXP is set if a change to a row can change the member's XP.
	affectsXP bool
	// isProfile is set for the table whose one row is created and deleted with the account.
	isProfile bool
	// checkRow applies a rule that the schema cannot express. writtenAt is in the writer's time zone.
	checkRow func(row api.Row, writtenAt time.Time) *apperror.Error

	fields     []field
	statements statements
}

// parentLink is a reference to a row that has a random id. When the parent is deleted, a nullable link is cleared
// and any other child is deleted.
type parentLink struct {
	table      api.TableName
	field      string
	isNullable bool
}

// newRegistry lists the synced tables. A new table needs an entry here, a schema in openapi.yaml and a migration.
func newRegistry() []*table {
	optionalWorry := &parentLink{table: "worries", field: "worry_id", isNullable: true}
	return []*table{
		{name: "profiles", schemaName: "Profile", isProfile: true},
		{name: "worries", schemaName: "Worry"},
		{name: "worry_ratings", schemaName: "WorryRating", parent: &parentLink{table: "worries", field: "worry_id"}},
		{
			name: "mood_entries", schemaName: "MoodEntry", naturalKey: []string{"logged_for"},
			parent: optionalWorry, checkRow: checkMoodDate,
		},
		{name: "goals", schemaName: "Goal"},
		{
			name: "goal_checks", schemaName: "GoalCheck", naturalKey: []string{"goal_id", "day"},
			parent: &parentLink{table: "goals", field: "goal_id"}, affectsXP: true,
		},
		{name: "quests", schemaName: "Quest", naturalKey: []string{"day", "slot_index"}, affectsXP: true},
		{name: "journal_entries", schemaName: "JournalEntry"},
		{name: "favourites", schemaName: "Favourite", naturalKey: []string{"item_id"}},
		{name: "strategy_ratings", schemaName: "StrategyRating", parent: optionalWorry},
		{name: "safety_plans", schemaName: "SafetyPlan", naturalKey: []string{}},
	}
}

// checkMoodDate judges logged_for against the date on which the entry was written, not the date on which it syncs.
func checkMoodDate(row api.Row, writtenAt time.Time) *apperror.Error {
	loggedFor, _ := row["logged_for"].(string)
	if loggedFor > writtenAt.Format(time.DateOnly) {
		return &apperror.Error{Code: api.ErrorCodeDateInFuture, Field: "logged_for", Message: "logged_for is in the future"}
	}
	if loggedFor < writtenAt.AddDate(0, 0, -maxMoodAgeDays).Format(time.DateOnly) {
		message := fmt.Sprintf("logged_for is more than %d days before updated_at", maxMoodAgeDays)
		return &apperror.Error{Code: api.ErrorCodeDateTooOld, Field: "logged_for", Message: message}
	}
	return nil
}

func (t *table) hasNaturalKey() bool {
	return t.naturalKey != nil
}

// computeNaturalID returns the id that every device derives for row's natural key.
func (t *table) computeNaturalID(userID uuid.UUID, row api.Row) uuid.UUID {
	parts := []string{string(t.name)}
	for _, fieldName := range t.naturalKey {
		parts = append(parts, fmt.Sprint(row[fieldName]))
	}
	return uuid.NewSHA1(userID, []byte(strings.Join(parts, ":")))
}
