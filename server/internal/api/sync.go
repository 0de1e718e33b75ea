package api

import (
	"bytes"
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"net"
	"net/http"
	"strconv"

	"github.com/gin-gonic/gin"
	"github.com/google/uuid"

	"kithbook/server/internal/photos"
	"kithbook/server/internal/records"
)

type pushResponse struct {
	ServerTime    int64            `json:"serverTime"`
	LatestTag     records.Tag      `json:"latestTag"`
	Results       []records.Result `json:"results"`
	PhotoResults  []photos.Result  `json:"photoResults"`
	MissingPhotos []string         `json:"missingPhotos"`
}

// pullMetadata is the PullResponse schema without its records.
type pullMetadata struct {
	ServerTime     int64       `json:"serverTime"`
	LatestTag      records.Tag `json:"latestTag"`
	Cursor         records.Tag `json:"cursor"`
	HasMore        bool        `json:"hasMore"`
	RemainingCount int64       `json:"remainingCount"`
	MissingPhotos  []string    `json:"missingPhotos"`
}

func (s *Server) pushChanges(c *gin.Context) {
	request, err := decodePushRequest(c.Request.Body)
	if err != nil {
		abortWithError(c, newBodyError(err))
		return
	}
	response, err := s.applyPush(c.Request.Context(), getIdentity(c).UserID, request)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.PureJSON(http.StatusOK, response)
}

// applyPush stores photos before records, so a device that pulls a record finds its photo.
func (s *Server) applyPush(ctx context.Context, userID uuid.UUID, request pushRequest) (*pushResponse, error) {
	seenTag, err := records.ParseTag(request.latestTag)
	if err != nil {
		return nil, err
	}
	if err := s.Photos.TrackReferences(ctx, userID, records.ListPhotoHashes(request.records)); err != nil {
		return nil, err
	}
	photoResults, err := s.Photos.StoreUploads(ctx, userID, request.photos)
	if err != nil {
		return nil, err
	}
	outcome, err := s.Records.Push(ctx, userID, seenTag, request.records)
	if err != nil {
		return nil, err
	}
	missingPhotos, err := s.Photos.ListMissing(ctx, userID)
	if err != nil {
		return nil, err
	}
	return &pushResponse{s.Now().UnixMilli(), outcome.LatestTag, outcome.Results, photoResults, missingPhotos}, nil
}

func (s *Server) pullChanges(c *gin.Context) {
	limit, err := strconv.Atoi(c.DefaultQuery("limit", strconv.Itoa(records.MaxPageRecords)))
	if err != nil || limit < 1 || limit > records.MaxPageRecords {
		abortWithError(c, newInvalidRequestError(fmt.Sprintf("limit must be an integer from 1 to %d", records.MaxPageRecords)))
		return
	}
	since, sinceErr := records.ParseTag(c.Query("since"))
	seenTag, seenErr := records.ParseTag(c.Query("latestTag"))
	if err := errors.Join(sinceErr, seenErr); err != nil {
		abortWithError(c, err)
		return
	}
	body, err := s.buildPullBody(c.Request.Context(), getIdentity(c).UserID, since, seenTag, limit)
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Header("Content-Type", "application/json; charset=utf-8")
	// A write fails only when the client has gone.
	_, _ = body.WriteTo(c.Writer)
}

// buildPullBody appends the records as text; encoding/json would parse megabytes again.
func (s *Server) buildPullBody(ctx context.Context, userID uuid.UUID, since, seenTag records.Tag, limit int) (net.Buffers, error) {
	page, err := s.Records.Pull(ctx, userID, since, seenTag, limit)
	if err != nil {
		return nil, err
	}
	missingPhotos, err := s.Photos.ListMissing(ctx, userID)
	if err != nil {
		return nil, err
	}
	metadata, err := json.Marshal(pullMetadata{s.Now().UnixMilli(), page.LatestTag, page.Cursor, page.HasMore, page.RemainingCount, missingPhotos})
	if err != nil {
		return nil, err
	}
	return net.Buffers{bytes.TrimSuffix(metadata, []byte("}")), []byte(`,"records":`), page.RecordsJSON, []byte("}")}, nil
}

func (s *Server) downloadPhoto(c *gin.Context) {
	data, err := s.Photos.Download(c.Request.Context(), getIdentity(c).UserID, c.Param("hash"))
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Data(http.StatusOK, "image/jpeg", data)
}
