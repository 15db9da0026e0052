package serviceconfig_test

import (
	"strings"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"fretless/internal/serviceconfig"
)

const policyYAML = `
name: " Harbour Line "
phone_number: 0808 157 0192
minimum_age: 13
transcript_retention_days: 30
confidentiality_limits: We tell someone only if you are in danger.
escalation_steps: [Tell the supervisor.]
saved_replies: [{title: Welcome, body: Hello.}]
`

const validYAML = policyYAML + `
time_zone: Europe/London
opening_hours: {Monday: [" 09:00 - 17:00 "]}
closed_dates: [2027-12-25]
`

func TestReadsNoBreakSpacesAsSpaces(t *testing.T) {
	config, err := serviceconfig.Parse([]byte(strings.ReplaceAll(validYAML, " ", "\u00a0")))

	require.NoError(t, err)
	assert.Equal(t, "0808 157 0192", config.PhoneNumber)
}

func TestNamesThePathOfAMissingFile(t *testing.T) {
	_, err := serviceconfig.Load("missing.yaml")
	require.ErrorContains(t, err, "missing.yaml")
}

func TestAcceptsStraySpacesLetterCaseAndCRLF(t *testing.T) {
	config, err := serviceconfig.Parse([]byte(strings.ReplaceAll(validYAML, "\n", "\r\n")))
	require.NoError(t, err)
	assert.Equal(t, "Harbour Line", config.Name)
	assert.True(t, config.Schedule.IsOpen(parseInstant(t, "2027-01-11T09:00:00Z")))
}

func TestNamesEveryMissingKeyOfAnEmptyFile(t *testing.T) {
	_, err := serviceconfig.Parse(nil)
	for _, key := range []string{
		"name", "phone_number", "minimum_age", "transcript_retention_days", "confidentiality_limits",
		"escalation_steps", "time_zone", "opening_hours",
	} {
		require.ErrorContains(t, err, key)
	}
}

func TestNamesTheInvalidKey(t *testing.T) {
	for name, testCase := range map[string]struct{ valid, invalid, expected string }{
		"misspelt key":    {"closed_dates", "closed_days", "field closed_days not found"},
		"phone number":    {"0808 157 0192", "ask us", `phone_number must be a number that a phone can dial, got "ask us"`},
		"minimum age":     {"age: 13", "age: 11", "minimum_age must be 12 to 25, got 11"},
		"retention":       {"days: 30", "days: 0", "transcript_retention_days must be 1 to 36500, got 0"},
		"long reply":      {"Hello.", strings.Repeat("a", 2001), "saved_replies[0].body must have 1 to 2000"},
		"unknown zone":    {"Europe/London", "Europe/Atlantis", "time_zone must be an IANA name"},
		"host zone":       {"Europe/London", "Local", "time_zone must be an IANA name"},
		"weekday":         {"Monday", "Mon", `opening_hours keys must be monday to sunday, got "Mon"`},
		"hour 25":         {"17:00", "25:00", "opening_hours.Monday must hold ranges"},
		"empty range":     {"17:00", "09:00", "opening_hours.Monday must hold ranges"},
		"impossible date": {"2027-12-25", "2027-02-30", `closed_dates must hold dates such as 2027-12-25, got "2027-02-30"`},
	} {
		t.Run(name, func(t *testing.T) {
			_, err := serviceconfig.Parse([]byte(strings.Replace(validYAML, testCase.valid, testCase.invalid, 1)))
			require.ErrorContains(t, err, testCase.expected)
		})
	}
}
