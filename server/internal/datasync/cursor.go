package datasync

import (
	"strconv"
	"strings"

	"github.com/google/uuid"

	"fretless/internal/api"
	"fretless/internal/apperror"
)

// cursor is a position in one member's change history.
type cursor struct {
	epoch   uuid.UUID
	counter int64
}

func (c cursor) String() string {
	return c.epoch.String() + "." + strconv.FormatInt(c.counter, 10)
}

// parseCursor returns the zero cursor for a first sync.
func parseCursor(encoded *string) (cursor, error) {
	if encoded == nil || *encoded == "" {
		return cursor{}, nil
	}
	encodedEpoch, encodedCounter, _ := strings.Cut(*encoded, ".")
	epoch, epochErr := uuid.Parse(encodedEpoch)
	counter, counterErr := strconv.ParseInt(encodedCounter, 10, 64)
	if epochErr != nil || counterErr != nil || counter < 0 {
		return cursor{}, &apperror.Error{
			Code: api.ErrorCodeInvalidRequest, Field: "sync_cursor", Message: "sync_cursor is not a value that /sync returned",
		}
	}
	return cursor{epoch, counter}, nil
}

// isStale reports whether c belongs to a history other than the one that ends at latest. A counter beyond the latest
// shows a restore or a failover even if the epoch was not changed.
func (c cursor) isStale(latest cursor) bool {
	return c != cursor{} && (c.epoch != latest.epoch || c.counter > latest.counter)
}
