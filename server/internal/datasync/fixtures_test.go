package datasync_test

import (
	"maps"

	"fretless/internal/testserver"
)

type object = testserver.Object

const (
	worryID = "11111111-1111-4111-8111-111111111111"
	goalID  = "22222222-2222-4222-8222-222222222222"
	itemID  = "33333333-3333-4333-8333-333333333333"
	rowID   = "44444444-4444-4444-8444-444444444444"
	otherID = "55555555-5555-4555-8555-555555555555"

	// The server's clock starts at noon on today.
	today    = "2027-01-13"
	at0900   = "2027-01-13T09:00:00.000Z"
	at1000   = "2027-01-13T10:00:00.000Z"
	at1100   = "2027-01-13T11:00:00.000Z"
	at1200   = "2027-01-13T12:00:00.000Z"
	secret   = "Confidential"
	nextYear = "2028-01-13T12:00:00.000Z"
)

// sampleRows holds every field of a valid row for each table but profiles. All of its free text contains secret.
var sampleRows = map[string]object{
	"worries": {
		"title": secret + " title", "tags": []any{"anxiety", "stress"}, "intensity": 7.0, "notes": secret + " notes",
		"avatar": object{"shape": "blob", "colour": "sky", "eyes": "wide", "mouth": "wavy"},
		"status": "active", "created_at": at0900,
	},
	"worry_ratings": {"worry_id": worryID, "intensity": 4.0, "at": at0900},
	"mood_entries": {
		"mood": 3.0, "emotions": []any{secret + " emotion"}, "note": secret + " note", "worry_id": worryID,
		"logged_for": today, "created_at": at0900,
	},
	"goals": {
		"title": secret + " goal", "area": "sleep", "target_per_week": 3.0, "end_date": "2027-03-01",
		"status": "active", "created_at": at0900,
	},
	"goal_checks":      {"goal_id": goalID, "day": today},
	"quests":           {"day": today, "slot_index": 0.0, "template_id": itemID, "status": "open", "xp": 10.0},
	"journal_entries":  {"prompt": secret + " prompt", "body": secret + " <b>body</b>\n🙂", "created_at": at0900},
	"favourites":       {"item_id": itemID},
	"strategy_ratings": {"item_id": itemID, "worry_id": worryID, "is_helpful": false, "rated_at": at0900},
	"safety_plans": {
		"warning_signs": []any{secret + " sign"}, "coping_steps": []any{secret + " step"},
		"people_and_places": []any{secret + " person"}, "safer_space": []any{secret + " space"},
		"reasons":  []any{secret + " reason"},
		"contacts": []any{object{"name": secret + " name", "phone": secret + " phone"}},
	},
}

// buildRow returns the table's sample row with the given id, updated_at and overrides.
func buildRow(table, id, updatedAt string, overrides ...object) object {
	row := object{"id": id, "updated_at": updatedAt}
	maps.Copy(row, sampleRows[table])
	for _, override := range overrides {
		maps.Copy(row, override)
	}
	return row
}
