// Package serviceconfig loads the counselling service's configuration file (SERVICE_CONFIG_PATH).
package serviceconfig

import (
	"bytes"
	"errors"
	"fmt"
	"io"
	"os"
	"regexp"
	"slices"
	"strings"
	"unicode/utf8"

	"go.yaml.in/yaml/v3"
)

const (
	youngestMemberAge = 12
	oldestMemberAge   = 25
	maxRetentionDays  = 36500
	// MaxMessageLength is the limit, in code points, of a chat message and therefore of a saved reply.
	MaxMessageLength = 2000
)

var phoneNumberPattern = regexp.MustCompile(`^\+?[0-9(][0-9 ()-]+[0-9]$`)

// Config is a validated service configuration.
type Config struct {
	Name                    string       `yaml:"name"`
	PhoneNumber             string       `yaml:"phone_number"`
	MinimumAge              int          `yaml:"minimum_age"`
	TranscriptRetentionDays int          `yaml:"transcript_retention_days"`
	ConfidentialityLimits   string       `yaml:"confidentiality_limits"`
	EscalationSteps         []string     `yaml:"escalation_steps"`
	SavedReplies            []SavedReply `yaml:"saved_replies"`
	Schedule                Schedule     `yaml:"-"`
}

// SavedReply is a prepared message that a counsellor can insert into the composer.
type SavedReply struct {
	Title string `yaml:"title"`
	Body  string `yaml:"body"`
}

type configFile struct {
	Config       `yaml:",inline"`
	TimeZone     string              `yaml:"time_zone"`
	OpeningHours map[string][]string `yaml:"opening_hours"`
	ClosedDates  []string            `yaml:"closed_dates"`
}

// Load reads and validates the YAML file at path.
func Load(path string) (*Config, error) {
	data, err := os.ReadFile(path)
	if err != nil {
		return nil, fmt.Errorf("read service configuration: %w", err)
	}
	config, err := Parse(data)
	if err != nil {
		return nil, fmt.Errorf("service configuration %s: %w", path, err)
	}
	return config, nil
}

// Parse validates a YAML document. The error names each invalid key; an unknown key is an error too.
func Parse(data []byte) (*Config, error) {
	var file configFile
	// Text copied from a web page can hold no-break spaces, which YAML does not treat as spaces.
	data = bytes.ReplaceAll(data, []byte("\u00a0"), []byte(" "))
	decoder := yaml.NewDecoder(bytes.NewReader(data))
	decoder.KnownFields(true)
	if err := decoder.Decode(&file); err != nil && !errors.Is(err, io.EOF) {
		return nil, err
	}
	config := file.Config
	config.trimText()
	schedule, scheduleErr := parseSchedule(file.TimeZone, file.OpeningHours, file.ClosedDates)
	if err := errors.Join(config.validate(), scheduleErr); err != nil {
		return nil, err
	}
	config.Schedule = schedule
	return &config, nil
}

func (c *Config) trimText() {
	c.Name = strings.TrimSpace(c.Name)
	c.PhoneNumber = strings.TrimSpace(c.PhoneNumber)
	c.ConfidentialityLimits = strings.TrimSpace(c.ConfidentialityLimits)
	for index, step := range c.EscalationSteps {
		c.EscalationSteps[index] = strings.TrimSpace(step)
	}
	for index, reply := range c.SavedReplies {
		c.SavedReplies[index] = SavedReply{Title: strings.TrimSpace(reply.Title), Body: strings.TrimSpace(reply.Body)}
	}
}

func (c *Config) validate() error {
	var errs []error
	require := func(isValid bool, format string, args ...any) {
		if !isValid {
			errs = append(errs, fmt.Errorf(format, args...))
		}
	}
	require(c.Name != "", "name is required")
	require(phoneNumberPattern.MatchString(c.PhoneNumber),
		"phone_number must be a number that a phone can dial, got %q", c.PhoneNumber)
	require(c.MinimumAge >= youngestMemberAge && c.MinimumAge <= oldestMemberAge,
		"minimum_age must be %d to %d, got %d", youngestMemberAge, oldestMemberAge, c.MinimumAge)
	require(c.TranscriptRetentionDays >= 1 && c.TranscriptRetentionDays <= maxRetentionDays,
		"transcript_retention_days must be 1 to %d, got %d", maxRetentionDays, c.TranscriptRetentionDays)
	require(c.ConfidentialityLimits != "", "confidentiality_limits is required")
	require(len(c.EscalationSteps) > 0 && !slices.Contains(c.EscalationSteps, ""),
		"escalation_steps must list at least one step, and no empty step")
	for index, reply := range c.SavedReplies {
		length := utf8.RuneCountInString(reply.Body)
		require(reply.Title != "", "saved_replies[%d].title is required", index)
		require(length >= 1 && length <= MaxMessageLength,
			"saved_replies[%d].body must have 1 to %d characters, got %d", index, MaxMessageLength, length)
	}
	return errors.Join(errs...)
}
