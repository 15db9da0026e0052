package postgres

import (
	"context"

	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgtype"
)

// registerUUID makes the connection send a uuid.UUID as its 16 bytes. By default pgx formats it through
// driver.Valuer and parses it again, which is slow for the id arrays of a sync batch.
func registerUUID(_ context.Context, connection *pgx.Conn) error {
	typeMap := connection.TypeMap()
	typeMap.TryWrapEncodePlanFuncs = append([]pgtype.TryWrapEncodePlanFunc{tryWrapUUID}, typeMap.TryWrapEncodePlanFuncs...)
	return nil
}

func tryWrapUUID(value any) (pgtype.WrappedEncodePlanNextSetter, any, bool) {
	if _, ok := value.(uuid.UUID); ok {
		return &uuidEncodePlan{}, pgtype.UUID{}, true
	}
	return nil, nil, false
}

type uuidEncodePlan struct {
	next pgtype.EncodePlan
}

func (p *uuidEncodePlan) SetNext(next pgtype.EncodePlan) {
	p.next = next
}

func (p *uuidEncodePlan) Encode(value any, buffer []byte) ([]byte, error) {
	return p.next.Encode(pgtype.UUID{Bytes: value.(uuid.UUID), Valid: true}, buffer)
}
