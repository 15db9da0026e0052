package httpapi

import (
	"context"

	"fretless/internal/api"
	"fretless/internal/identity"
)

// GetAccount handles GET /account.
func (h *Handlers) GetAccount(
	ctx context.Context, _ api.GetAccountRequestObject,
) (api.GetAccountResponseObject, error) {
	caller, err := identity.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	settings, err := h.Accounts.GetAccount(ctx, caller)
	return api.GetAccount200JSONResponse(settings), err
}

// DeleteAccount handles DELETE /account.
func (h *Handlers) DeleteAccount(
	ctx context.Context, _ api.DeleteAccountRequestObject,
) (api.DeleteAccountResponseObject, error) {
	caller, err := identity.RequireMember(ctx)
	if err != nil {
		return nil, err
	}
	return api.DeleteAccount204Response{}, h.Accounts.DeleteAccount(ctx, caller)
}

// RequestConfirmationCode handles POST /account/code.
func (h *Handlers) RequestConfirmationCode(
	ctx context.Context, _ api.RequestConfirmationCodeRequestObject,
) (api.RequestConfirmationCodeResponseObject, error) {
	caller, err := identity.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	return api.RequestConfirmationCode202Response{}, h.Accounts.RequestConfirmationCode(ctx, caller)
}

// SetPassword handles PUT /account/password.
func (h *Handlers) SetPassword(
	ctx context.Context, request api.SetPasswordRequestObject,
) (api.SetPasswordResponseObject, error) {
	caller, err := identity.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	proof := convertConfirmation(getValueOrZero(request.Body.Confirmation))
	return api.SetPassword204Response{}, h.Accounts.SetPassword(ctx, caller, request.Body.NewPassword, proof)
}

// RequestNewEmailCode handles POST /account/email/code.
func (h *Handlers) RequestNewEmailCode(
	ctx context.Context, request api.RequestNewEmailCodeRequestObject,
) (api.RequestNewEmailCodeResponseObject, error) {
	caller, err := identity.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	return api.RequestNewEmailCode202Response{}, h.Accounts.RequestNewEmailCode(ctx, caller, request.Body.Email)
}

// ChangeEmail handles PUT /account/email.
func (h *Handlers) ChangeEmail(
	ctx context.Context, request api.ChangeEmailRequestObject,
) (api.ChangeEmailResponseObject, error) {
	caller, err := identity.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	body := request.Body
	err = h.Accounts.ChangeEmail(ctx, caller, body.NewEmail, body.NewEmailCode, convertConfirmation(body.Confirmation))
	return api.ChangeEmail204Response{}, err
}

// EnableTwoStep handles PUT /account/two-step.
func (h *Handlers) EnableTwoStep(
	ctx context.Context, request api.EnableTwoStepRequestObject,
) (api.EnableTwoStepResponseObject, error) {
	caller, err := identity.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	recoveryCode, err := h.Accounts.EnableTwoStep(ctx, caller, convertConfirmation(*request.Body))
	return api.EnableTwoStep200JSONResponse{RecoveryCode: recoveryCode}, err
}

// DisableTwoStep handles POST /account/two-step/disable.
func (h *Handlers) DisableTwoStep(
	ctx context.Context, request api.DisableTwoStepRequestObject,
) (api.DisableTwoStepResponseObject, error) {
	caller, err := identity.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	return api.DisableTwoStep204Response{}, h.Accounts.DisableTwoStep(ctx, caller, convertConfirmation(*request.Body))
}

// ListDevices handles GET /account/devices.
func (h *Handlers) ListDevices(
	ctx context.Context, _ api.ListDevicesRequestObject,
) (api.ListDevicesResponseObject, error) {
	caller, err := identity.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	deviceList, err := h.Accounts.ListDevices(ctx, caller)
	return api.ListDevices200JSONResponse(deviceList), err
}

// RevokeDevice handles DELETE /account/devices/{id}.
func (h *Handlers) RevokeDevice(
	ctx context.Context, request api.RevokeDeviceRequestObject,
) (api.RevokeDeviceResponseObject, error) {
	caller, err := identity.RequireUser(ctx)
	if err != nil {
		return nil, err
	}
	return api.RevokeDevice204Response{}, h.Accounts.RevokeDevice(ctx, caller, request.ID)
}
