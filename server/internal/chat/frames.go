package chat

import (
	"bytes"
	"context"
	"encoding/json"
	"strconv"
	"sync"
	"time"

	"github.com/coder/websocket"
	"github.com/go-json-experiment/json/jsontext"

	"fretless/internal/api"
)

// frameBuffers is shared by all sockets, so that a frame allocates no buffer and an idle socket holds none.
var frameBuffers = sync.Pool{New: func() any { return new(bytes.Buffer) }}

func releaseFrameBuffer(frame *bytes.Buffer) {
	frame.Reset()
	frameBuffers.Put(frame)
}

// readFrame waits for the next frame. The caller passes it to releaseFrameBuffer after use.
func (c *connection) readFrame() (websocket.MessageType, *bytes.Buffer, error) {
	frameType, reader, err := c.socket.Reader(context.Background())
	if err != nil {
		return 0, nil, err
	}
	frame := frameBuffers.Get().(*bytes.Buffer)
	_, err = frame.ReadFrom(reader)
	return frameType, frame, err
}

func (c *connection) send(event any) error {
	frame, err := json.Marshal(event)
	if err != nil {
		return err
	}
	return c.sendFrame(frame)
}

// sendMessage is send for the most frequent event, which it encodes without reflection.
func (c *connection) sendMessage(message api.ChatMessageEvent) error {
	frame := frameBuffers.Get().(*bytes.Buffer)
	defer releaseFrameBuffer(frame)
	frame.Write(appendMessageJSON(frame.AvailableBuffer(), message))
	return c.sendFrame(frame.Bytes())
}

func appendMessageJSON(frame []byte, message api.ChatMessageEvent) []byte {
	frame = appendJSONString(append(frame, `{"type":`...), string(message.Type))
	frame = appendJSONString(append(frame, `,"session_id":`...), message.SessionID.String())
	frame = strconv.AppendInt(append(frame, `,"sequence":`...), int64(message.Sequence), 10)
	frame = appendJSONString(append(frame, `,"sender_role":`...), string(message.SenderRole))
	frame = appendJSONString(append(frame, `,"client_id":`...), message.ClientID)
	frame = appendJSONString(append(frame, `,"body":`...), message.Body)
	frame = message.SentAt.AppendFormat(append(frame, `,"sent_at":"`...), time.RFC3339Nano)
	return append(frame, `"}`...)
}

func appendJSONString(frame []byte, value string) []byte {
	// The only error reports invalid UTF-8, which AppendQuote replaces with U+FFFD, as json.Marshal does.
	frame, _ = jsontext.AppendQuote(frame, value)
	return frame
}

func (c *connection) sendFrame(frame []byte) error {
	if err := c.socket.Write(context.Background(), websocket.MessageText, frame); err != nil {
		return errSocketClosed
	}
	return nil
}
