package httpapi

import (
	"context"
	"net/http"

	"fretless/internal/account"
	"fretless/internal/api"
)

// Register handles POST /auth/register.
func (h *Handlers) Register(ctx context.Context, request api.RegisterRequestObject) (api.RegisterResponseObject, error) {
	return api.Register202Response{}, h.Accounts.Register(ctx, *request.Body)
}

// RequestCode handles POST /auth/code.
func (h *Handlers) RequestCode(ctx context.Context, request api.RequestCodeRequestObject) (api.RequestCodeResponseObject, error) {
	return api.RequestCode202Response{}, h.Accounts.RequestSignInCode(ctx, request.Body.Email)
}

// Login handles POST /auth/login.
func (h *Handlers) Login(ctx context.Context, request api.LoginRequestObject) (api.LoginResponseObject, error) {
	body := request.Body
	session, err := h.Accounts.Login(ctx, account.LoginRequest{
		Email: body.Email,
		Credentials: convertConfirmation(api.Confirmation{
			Code: body.Code, Password: body.Password, RecoveryCode: body.RecoveryCode,
		}),
		IdempotencyKey: getValueOrZero(body.IdempotencyKey),
		DeviceName:     getValueOrZero(body.DeviceName),
	})
	if err != nil {
		return nil, err
	}
	profile, err := h.Rows.GetProfile(ctx, session.UserID)
	return api.Login200JSONResponse{Token: session.Token, RevocationToken: session.RevocationToken, Profile: profile}, err
}

// logout handles POST /auth/logout, outside authenticate, because the bearer token may be a revocation token.
func (h *Handlers) logout(w http.ResponseWriter, r *http.Request) {
	if err := h.Accounts.Logout(r.Context(), readBearerToken(r)); err != nil {
		h.writeError(w, r, err)
		return
	}
	w.WriteHeader(http.StatusNoContent)
}

func convertConfirmation(confirmation api.Confirmation) account.Credentials {
	return account.Credentials{
		Code:         getValueOrZero(confirmation.Code),
		Password:     getValueOrZero(confirmation.Password),
		RecoveryCode: getValueOrZero(confirmation.RecoveryCode),
	}
}

func getValueOrZero[T any](pointer *T) (value T) {
	if pointer != nil {
		value = *pointer
	}
	return value
}
