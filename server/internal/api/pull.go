package api

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"strconv"
	"sync"

	"github.com/gin-gonic/gin"

	"kithbook/server/internal/records"
)

// pullMetadata is the PullResponse schema without its records.
type pullMetadata struct {
	records.Page
	ServerTime    int64    `json:"serverTime"`
	MissingPhotos []string `json:"missingPhotos"`
}

func (s *Server) pullChanges(c *gin.Context) {
	query, err := parsePageQuery(c)
	if err != nil {
		abortWithError(c, err)
		return
	}
	missingPhotos, err := s.Photos.ListMissing(c.Request.Context(), getIdentity(c).UserID)
	if err != nil {
		abortWithError(c, err)
		return
	}
	page, err := s.streamRecords(c, query)
	if err != nil && !c.Writer.Written() {
		abortWithError(c, err)
		return
	}
	if err != nil && !errors.Is(err, context.Canceled) {
		// The records that were sent form a valid, shorter page, so the failure is only logged.
		_ = c.Error(err)
	}
	metadata, err := json.Marshal(pullMetadata{page, s.Now().UnixMilli(), missingPhotos})
	if err != nil {
		abortWithError(c, err)
		return
	}
	writePullBody(c, append([]byte("],"), bytes.TrimPrefix(metadata, []byte("{"))...))
}

func parsePageQuery(c *gin.Context) (records.PageQuery, error) {
	limit, err := strconv.Atoi(c.DefaultQuery("limit", strconv.Itoa(records.MaxPageRecords)))
	if err != nil || limit < 1 || limit > records.MaxPageRecords {
		return records.PageQuery{}, newInvalidRequestError(fmt.Sprintf("limit must be an integer from 1 to %d", records.MaxPageRecords))
	}
	since, sinceErr := records.ParseTag(c.Query("since"))
	seenTag, seenErr := records.ParseTag(c.Query("latestTag"))
	return records.PageQuery{Since: since, SeenTag: seenTag, Limit: limit}, errors.Join(sinceErr, seenErr)
}

// streamRecords compresses and sends records while later ones are being read. The channel has
// capacity for a whole page, so a slow client does not hold a database connection.
func (s *Server) streamRecords(c *gin.Context, query records.PageQuery) (records.Page, error) {
	ctx, userID := c.Request.Context(), getIdentity(c).UserID
	chunks := make(chan []byte, records.MaxPageChunks)
	var writer sync.WaitGroup
	writer.Go(func() {
		for chunk := range chunks {
			writePullBody(c, chunk)
		}
	})
	defer writer.Wait()
	defer close(chunks)
	return s.Records.Pull(ctx, userID, query, func(chunk []byte) { chunks <- chunk })
}

// writePullBody writes data, after the opening of the body on the first call. A write fails
// only when the client has disconnected.
func writePullBody(c *gin.Context, data []byte) {
	if !c.Writer.Written() {
		c.Header("Content-Type", "application/json; charset=utf-8")
		_, _ = c.Writer.WriteString(`{"records":[`)
	}
	_, _ = c.Writer.Write(data)
}
