package serviceconfig

import (
	"fmt"

	"fretless/internal/api"
	"fretless/internal/apperror"
)

var oldestAgeByBand = map[api.AgeBand]int{api.AgeBandN1214: 14, api.AgeBandN1517: 17, api.AgeBandN1825: 25}

// CheckAgeBand refuses a band whose members are all under MinimumAge. The server stores no exact age, so it accepts a
// band that MinimumAge falls inside.
func (c *Config) CheckAgeBand(band api.AgeBand) error {
	if oldestAgeByBand[band] >= c.MinimumAge {
		return nil
	}
	return &apperror.Error{
		Code:    api.ErrorCodeBelowMinimumAge,
		Message: fmt.Sprintf("age_band is under the service's minimum age of %d", c.MinimumAge),
		Field:   "age_band",
	}
}
