package auth

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"gorm.io/gorm"
)

const (
	sessionIdleTimeout = 90 * 24 * time.Hour
	// A session's expiry is rewritten at most this often.
	sessionRenewalInterval = 24 * time.Hour
	// The stored session decides when a device is signed out; the token's own expiry is only
	// an upper bound, so that an active device needs no refresh.
	tokenLifetime = 10 * 365 * 24 * time.Hour
)

// Identity names an authenticated session.
type Identity struct {
	UserID    uuid.UUID
	SessionID uuid.UUID
}

type session struct {
	UserID    uuid.UUID `gorm:"primaryKey"`
	ID        uuid.UUID `gorm:"primaryKey"`
	ExpiresAt time.Time
}

func (s *Service) openSession(ctx context.Context, email string) (SignIn, error) {
	now := s.Now()
	created := session{ID: uuid.New(), ExpiresAt: now.Add(sessionIdleTimeout)}
	err := s.DB.WithContext(ctx).Transaction(func(tx *gorm.DB) error {
		// DO UPDATE, unlike DO NOTHING, returns the existing row.
		err := tx.Raw(`
			INSERT INTO users (id, email, created_at) VALUES (?, ?, ?)
			ON CONFLICT (email) DO UPDATE SET created_at = users.created_at
			RETURNING id`, uuid.New(), email, now).Row().Scan(&created.UserID)
		if err != nil {
			return err
		}
		return tx.Create(&created).Error
	})
	if err != nil {
		return SignIn{}, fmt.Errorf("create the session: %w", err)
	}

	token, err := jwt.NewWithClaims(jwt.SigningMethodHS256, jwt.RegisteredClaims{
		Subject:   created.UserID.String(),
		ID:        created.ID.String(),
		ExpiresAt: jwt.NewNumericDate(now.Add(tokenLifetime)),
	}).SignedString(s.getTokenKey())
	if err != nil {
		return SignIn{}, fmt.Errorf("sign the token: %w", err)
	}
	return SignIn{Token: token, UserID: created.UserID, Email: email}, nil
}

// Authenticate returns the identity of a valid token and extends its session.
func (s *Service) Authenticate(ctx context.Context, token string) (Identity, error) {
	identity, err := s.parseToken(token)
	if err != nil {
		return Identity{}, ErrUnauthorized
	}
	db, now := s.DB.WithContext(ctx), s.Now()
	var stored session
	err = db.Take(&stored, "user_id = ? AND id = ? AND expires_at > ?", identity.UserID, identity.SessionID, now).Error
	if errors.Is(err, gorm.ErrRecordNotFound) {
		return Identity{}, ErrUnauthorized
	}
	if err != nil {
		return Identity{}, fmt.Errorf("read the session: %w", err)
	}
	if expiry := now.Add(sessionIdleTimeout); expiry.Sub(stored.ExpiresAt) > sessionRenewalInterval {
		if err := db.Model(&stored).Update("expires_at", expiry).Error; err != nil {
			return Identity{}, fmt.Errorf("extend the session: %w", err)
		}
	}
	return identity, nil
}

// SignOut revokes the session of identity.
func (s *Service) SignOut(ctx context.Context, identity Identity) error {
	err := s.DB.WithContext(ctx).Delete(&session{}, "user_id = ? AND id = ?", identity.UserID, identity.SessionID).Error
	if err != nil {
		return fmt.Errorf("delete the session: %w", err)
	}
	return nil
}

func (s *Service) parseToken(token string) (Identity, error) {
	var claims jwt.RegisteredClaims
	_, err := jwt.ParseWithClaims(token, &claims,
		func(*jwt.Token) (any, error) { return s.getTokenKey(), nil },
		jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Alg()}),
		jwt.WithExpirationRequired(), jwt.WithStrictDecoding(), jwt.WithTimeFunc(s.Now))
	if err != nil {
		return Identity{}, err
	}
	userID, userErr := uuid.Parse(claims.Subject)
	sessionID, sessionErr := uuid.Parse(claims.ID)
	return Identity{UserID: userID, SessionID: sessionID}, errors.Join(userErr, sessionErr)
}

func (s *Service) getTokenKey() []byte {
	return s.computeHash("session token")
}
