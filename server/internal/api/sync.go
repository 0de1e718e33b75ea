package api

import (
	"context"
	"net/http"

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

func (s *Server) downloadPhoto(c *gin.Context) {
	data, err := s.Photos.Download(c.Request.Context(), getIdentity(c).UserID, c.Param("hash"))
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.Data(http.StatusOK, "image/jpeg", data)
}
