package datasync

import (
	"bytes"
	"errors"
	"fmt"
	"io"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"

	"fretless/internal/api"
	"fretless/internal/apperror"
)

const (
	maxOpsPerSync   = 200
	typicalRowBytes = 640
)

var errTooManyOps = &apperror.Error{
	Code: api.ErrorCodeTooManyOps, Field: "ops", Message: fmt.Sprintf("ops holds more than %d items", maxOpsPerSync),
}

// jsonOptions turns half of a surrogate pair, which a JavaScript string can hold, into U+FFFD instead of failing.
var jsonOptions = jsontext.AllowInvalidUTF8(true)

// A name repeated in a payload rejects its op when the payload is decoded, and must not fail the request before that.
var requestOptions = json.JoinOptions(
	jsonOptions, jsontext.AllowDuplicateNames(true), json.WithUnmarshalers(json.UnmarshalFromFunc(checkOpCount)),
)

// DecodeSyncRequest stops at the first op past the limit, since a 2 MB body can hold 700,000 empty ops.
func DecodeSyncRequest(body io.Reader) (request api.SyncRequest, err error) {
	err = json.UnmarshalRead(body, &request, requestOptions)
	return request, err
}

// checkOpCount runs before each op is decoded. ErrUnsupported passes the op on to the default decoding.
func checkOpCount(decoder *jsontext.Decoder, _ *api.SyncOp) error {
	if _, decodedCount := decoder.StackIndex(decoder.StackDepth()); decodedCount >= maxOpsPerSync {
		return errTooManyOps
	}
	return errors.ErrUnsupported
}

// EncodeSyncResponse sorts the fields of each row, so that equal rows have equal text.
func EncodeSyncResponse(response api.SyncResponse) ([]byte, error) {
	return encodeRows(&response, len(response.Changes), json.Deterministic(true))
}

// encodeRows encodes a value that holds rowCount rows, into a buffer that seldom needs to grow.
func encodeRows(value any, rowCount int, options ...json.Options) ([]byte, error) {
	buffer := bytes.NewBuffer(make([]byte, 0, (rowCount+1)*typicalRowBytes))
	err := json.MarshalWrite(buffer, value, options...)
	return buffer.Bytes(), err
}

func decodeObject(encoded []byte) (object map[string]any, isObject bool) {
	var value any
	err := json.Unmarshal(encoded, &value, jsonOptions)
	object, isObject = value.(map[string]any)
	return object, isObject && err == nil
}
