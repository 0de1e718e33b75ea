package api

import (
	"net/http"

	"github.com/gin-gonic/gin"

	"kithbook/server/internal/auth"
)

func (s *Server) requestSignInCode(c *gin.Context) {
	var request struct {
		Email string `json:"email"`
	}
	if err := c.ShouldBindJSON(&request); err != nil {
		abortWithError(c, newBodyError(err))
		return
	}
	if err := s.Auth.RequestCode(c.Request.Context(), request.Email, c.ClientIP()); err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusAccepted, gin.H{"expiresInSeconds": int(auth.CodeLifetime.Seconds())})
}

func (s *Server) verifySignInCode(c *gin.Context) {
	var request struct {
		Email string `json:"email"`
		Code  string `json:"code"`
	}
	if err := c.ShouldBindJSON(&request); err != nil {
		abortWithError(c, newBodyError(err))
		return
	}
	signIn, err := s.Auth.VerifyCode(c.Request.Context(), request.Email, request.Code, c.ClientIP())
	if err != nil {
		abortWithError(c, err)
		return
	}
	c.JSON(http.StatusOK, gin.H{
		"token": signIn.Token, "accountId": signIn.UserID, "email": signIn.Email, "serverTime": s.Now().UnixMilli(),
	})
}

func (s *Server) signOut(c *gin.Context) {
	if err := s.Auth.SignOut(c.Request.Context(), getIdentity(c)); err != nil {
		abortWithError(c, err)
		return
	}
	c.Status(http.StatusNoContent)
}

func (s *Server) deleteAccount(c *gin.Context) {
	ctx, userID := c.Request.Context(), getIdentity(c).UserID
	if err := s.Auth.DeleteAccount(ctx, userID); err != nil {
		abortWithError(c, err)
		return
	}
	s.Photos.DeleteUserFiles(ctx, userID)
	c.Status(http.StatusNoContent)
}
