package datasync

import (
	"errors"
	"fmt"
	"io"

	"github.com/go-json-experiment/json"
	"github.com/go-json-experiment/json/jsontext"

	"fretless/internal/api"
	"fretless/internal/apperror"
)

const maxOpsPerSync = 200

var errTooManyOps = &apperror.Error{
	Code: api.ErrorCodeTooManyOps, Field: "ops", Message: fmt.Sprintf("ops holds more than %d items", maxOpsPerSync),
}

// jsonOptions accept what encoding/json accepts. In particular, half of a surrogate pair, which a JavaScript string can
// hold, becomes U+FFFD instead of failing the whole request.
var jsonOptions = json.JoinOptions(jsontext.AllowInvalidUTF8(true), jsontext.AllowDuplicateNames(true))

var requestOptions = json.JoinOptions(jsonOptions, json.WithUnmarshalers(json.UnmarshalFromFunc(checkOpCount)))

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
func EncodeSyncResponse(output io.Writer, response api.SyncResponse) error {
	return json.MarshalWrite(output, &response, jsonOptions, json.Deterministic(true))
}

func decodeObject(encoded []byte) (object map[string]any, isObject bool) {
	var value any
	err := json.Unmarshal(encoded, &value, jsonOptions)
	object, isObject = value.(map[string]any)
	return object, isObject && err == nil
}
