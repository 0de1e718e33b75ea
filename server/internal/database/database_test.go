package database_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"golang.org/x/sync/errgroup"

	"kithbook/server/internal/database"
	"kithbook/server/internal/dev/testenv"
)

func TestInstancesThatStartTogetherAllSeeTheMigratedSchema(t *testing.T) {
	databaseURL := testenv.CreateDatabase(t)

	var group errgroup.Group
	for range 4 {
		group.Go(func() error {
			db, err := database.Open(t.Context(), databaseURL, 2)
			if err != nil {
				return err
			}
			assert.True(t, db.Migrator().HasTable("records"))
			return database.Close(db)
		})
	}

	assert.NoError(t, group.Wait())
}
