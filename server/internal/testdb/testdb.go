// Package testdb gives each test its own PostgreSQL database, cloned from a migrated template. It uses the server
// that DATABASE_URL names, and never connects to the database that it names.
package testdb

import (
	"cmp"
	"context"
	"crypto/rand"
	"crypto/sha256"
	"fmt"
	"io/fs"
	"net/url"
	"os"
	"strings"
	"sync"
	"testing"

	"github.com/jackc/pgx/v5"
	"github.com/stretchr/testify/require"

	"fretless/internal/postgres"
	"fretless/migrations"
)

const (
	defaultServerURL    = "postgres://postgres@127.0.0.1:5432/fretless_dev"
	maintenanceDatabase = "postgres"
)

// CreateURL returns the URL of a migrated database that is dropped when the test ends.
func CreateURL(t testing.TB) string {
	t.Helper()
	templateName, err := prepareTemplateOnce()
	require.NoError(t, err, "tests need a PostgreSQL server at DATABASE_URL (default %s)", defaultServerURL)
	return clone(t, templateName)
}

// CreateEmptyURL is CreateURL without migrations.
func CreateEmptyURL(t testing.TB) string {
	t.Helper()
	return clone(t, "template0")
}

// Open returns a pool for databaseURL that is closed when the test ends.
func Open(t testing.TB, databaseURL string) *postgres.DB {
	t.Helper()
	db, err := postgres.Open(t.Context(), databaseURL)
	require.NoError(t, err)
	t.Cleanup(db.Close)
	return db
}

func clone(t testing.TB, templateName string) string {
	t.Helper()
	name := "fretless_test_" + strings.ToLower(rand.Text())
	require.NoError(t, execute("CREATE DATABASE "+name+" TEMPLATE "+templateName))
	t.Cleanup(func() { require.NoError(t, execute("DROP DATABASE "+name+" WITH (FORCE)")) })
	return formatURL(name)
}

// prepareTemplateOnce returns the name of the template for the current migrations, which later runs reuse.
var prepareTemplateOnce = sync.OnceValues(func() (string, error) {
	hash, err := hashMigrations()
	if err != nil {
		return "", err
	}
	name := "fretless_template_" + hash
	return name, withMaintenanceConnection(func(ctx context.Context, connection *pgx.Conn) error {
		// Packages are tested in parallel processes. Closing the connection releases the lock.
		if _, err := connection.Exec(ctx, "SELECT pg_advisory_lock(hashtext($1))", name); err != nil {
			return err
		}
		var exists bool
		err := connection.QueryRow(ctx, "SELECT EXISTS (SELECT FROM pg_database WHERE datname = $1)", name).Scan(&exists)
		if err != nil || exists {
			return err
		}
		return createTemplate(ctx, name)
	})
})

// createTemplate migrates under a temporary name, so that an interrupted run leaves no incomplete template.
func createTemplate(ctx context.Context, name string) error {
	temporaryName := name + "_incomplete"
	if err := execute("DROP DATABASE IF EXISTS "+temporaryName, "CREATE DATABASE "+temporaryName+" TEMPLATE template0"); err != nil {
		return err
	}
	db, err := postgres.Open(ctx, formatURL(temporaryName))
	if err != nil {
		return err
	}
	err = db.Migrate(ctx)
	db.Close()
	if err != nil {
		return err
	}
	return execute("ALTER DATABASE " + temporaryName + " RENAME TO " + name)
}

func hashMigrations() (string, error) {
	fileNames, err := fs.Glob(migrations.Files, "*.sql")
	if err != nil {
		return "", err
	}
	hash := sha256.New()
	for _, fileName := range fileNames {
		content, err := migrations.Files.ReadFile(fileName)
		if err != nil {
			return "", err
		}
		hash.Write(content)
	}
	return fmt.Sprintf("%x", hash.Sum(nil)[:8]), nil
}

func execute(statements ...string) error {
	return withMaintenanceConnection(func(ctx context.Context, connection *pgx.Conn) error {
		for _, statement := range statements {
			if _, err := connection.Exec(ctx, statement); err != nil {
				return err
			}
		}
		return nil
	})
}

func withMaintenanceConnection(work func(context.Context, *pgx.Conn) error) error {
	ctx := context.Background()
	connection, err := pgx.Connect(ctx, formatURL(maintenanceDatabase))
	if err != nil {
		return err
	}
	defer connection.Close(ctx)
	return work(ctx, connection)
}

func formatURL(databaseName string) string {
	serverURL, err := url.Parse(cmp.Or(strings.TrimSpace(os.Getenv("DATABASE_URL")), defaultServerURL))
	if err != nil || serverURL.Scheme == "" {
		panic("DATABASE_URL must be a postgres:// URL")
	}
	serverURL.Path = "/" + databaseName
	return serverURL.String()
}
