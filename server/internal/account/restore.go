package account

import (
	"bufio"
	"context"
	"encoding/hex"
	"io"
	"regexp"
	"strings"

	"fretless/internal/postgres"
)

// maxLogLineBytes leaves room for a log line that holds a stack trace.
const maxLogLineBytes = 1 << 20

var receiptPattern = regexp.MustCompile(`(?:^|deletion_receipt\W+)([0-9a-f]{64})\b`)

// ReadDeletionReceipts returns the receipts in reader, whose lines are server log lines or bare receipts in hex. It
// ignores a line that has no receipt.
func ReadDeletionReceipts(reader io.Reader) ([][]byte, error) {
	var receipts [][]byte
	scanner := bufio.NewScanner(reader)
	scanner.Buffer(nil, maxLogLineBytes)
	for scanner.Scan() {
		match := receiptPattern.FindStringSubmatch(strings.ToLower(strings.TrimSpace(scanner.Text())))
		if match == nil {
			continue
		}
		receipt, err := hex.DecodeString(match[1])
		if err != nil {
			return nil, err
		}
		receipts = append(receipts, receipt)
	}
	return receipts, scanner.Err()
}

// ReapplyDeletions deletes the accounts in a restored database that receipts name, and returns their number.
func ReapplyDeletions(ctx context.Context, db *postgres.DB, receipts [][]byte, endChats EndChatsFunc) (int, error) {
	deletedCount := 0
	err := db.WithSystemTx(ctx, func(tx postgres.Tx) error {
		// This includes accounts that were both created and deleted since the backup, whose devices must be wiped too.
		if err := tx.CreateDeletionReceipts(ctx, receipts); err != nil {
			return err
		}
		userIDs, err := tx.ListUsersWithDeletionReceipt(ctx)
		if err != nil {
			return err
		}
		for _, userID := range userIDs {
			if err := deleteUser(ctx, tx, userID, endChats); err != nil {
				return err
			}
		}
		deletedCount = len(userIDs)
		return nil
	})
	return deletedCount, err
}
