package seed

import (
	"context"
	"fmt"

	"github.com/jonboulle/clockwork"

	"lintel/server/dev/sample"
	"lintel/server/internal/api"
	"lintel/server/internal/imports"
)

const importedFingerprintCount = 24

// createImport commits a file of fingerprint references in which one employee code is mistyped.
func (c *company) createImport(ctx context.Context) error {
	content := []byte("Employee code,Kind,Value\nE-11O7,Biometric,7000\n")
	for index, person := range sample.People[len(sample.People)-importedFingerprintCount:] {
		content = fmt.Appendf(content, "%s,Biometric,%d\n", person.EmployeeCode, 7001+index)
	}
	deps, admin := c.Dependencies, c.usersByRole[api.RoleAdmin]
	deps.Clock = clockwork.NewFakeClockAt(c.getHistoryStart())
	service := imports.NewService(deps)
	preview, err := service.PreviewImport(ctx, admin, imports.Upload{Kind: api.ImportKindCredentials, FileName: "fingerprints.csv", Content: content})
	if err != nil {
		return err
	}
	_, err = service.CommitImport(ctx, admin, preview.ID, nil)
	return err
}
