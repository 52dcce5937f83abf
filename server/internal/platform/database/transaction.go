package database

import (
	"context"

	"gorm.io/gorm"
)

type transactionKey struct{}

type transaction struct {
	orm         *gorm.DB
	commitHooks []func()
}

// WithContext starts a query in ctx's transaction, or on a pool when ctx has none.
func (db *DB) WithContext(ctx context.Context) *gorm.DB {
	if current := getTransaction(ctx); current != nil {
		return current.orm.WithContext(ctx)
	}
	if hasPriority(ctx) {
		return db.priority.orm.WithContext(ctx)
	}
	return db.general.orm.WithContext(ctx)
}

// RunInTransaction commits when run returns nil and rolls back otherwise. Inside another
// transaction it uses a savepoint.
func (db *DB) RunInTransaction(ctx context.Context, run func(ctx context.Context) error) error {
	var current transaction
	err := db.WithContext(ctx).Transaction(func(orm *gorm.DB) error {
		current.orm = orm
		return run(context.WithValue(ctx, transactionKey{}, &current))
	})
	if err != nil {
		return err
	}
	for _, hook := range current.commitHooks {
		RunAfterCommit(ctx, hook)
	}
	return nil
}

// RunAfterCommit calls hook once ctx's outermost transaction has committed, or at once when ctx
// has no transaction.
func RunAfterCommit(ctx context.Context, hook func()) {
	if current := getTransaction(ctx); current != nil {
		current.commitHooks = append(current.commitHooks, hook)
		return
	}
	hook()
}

func getTransaction(ctx context.Context) *transaction {
	current, _ := ctx.Value(transactionKey{}).(*transaction)
	return current
}
