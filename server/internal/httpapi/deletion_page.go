package httpapi

import (
	_ "embed"
	"html/template"
	"net/http"

	"fretless/internal/account"
	"fretless/internal/api"
	"fretless/internal/apperror"
	"fretless/internal/serviceconfig"
)

const (
	deletionPagePath   = "/delete-account"
	deletionPagePolicy = "default-src 'none'; style-src 'unsafe-inline'; form-action 'self'; frame-ancestors 'none'"
)

//go:embed deletion_page.html
var deletionPageSource string

var deletionPageTemplate = template.Must(template.New("deletion_page").Parse(deletionPageSource))

// The steps of the page, in order.
const (
	deletionStepEmail   = "email"
	deletionStepCode    = "code"
	deletionStepTwoStep = "two_step"
	deletionStepDone    = "done"
)

var deletionMessageByErrorCode = map[api.ErrorCode]string{
	api.ErrorCodeInvalidCode:         "That code is wrong or too old. Check it, or send a new one.",
	api.ErrorCodeCodeRequired:        "Enter the six-digit code from the e-mail.",
	api.ErrorCodePasswordRequired:    "This account has two-step sign-in. Enter your password or your recovery code too.",
	api.ErrorCodeInvalidCredentials:  "That password isn't right.",
	api.ErrorCodeInvalidRecoveryCode: "That recovery code isn't right.",
	api.ErrorCodeTooManyAttempts:     "There have been too many wrong tries. Please come back tomorrow.",
	api.ErrorCodeForbidden:           "This is a counsellor's account. Ask the service to remove the role first.",
	api.ErrorCodeInternalError:       "Something went wrong on our side. Please try again.",
}

var deletionMessageByField = map[string]string{
	"email": "That doesn't look like an e-mail address.",
	"code":  "The code has six digits.",
}

type deletionPage struct {
	Service *serviceconfig.Config
	Step    string
	Email   string
	Code    string
	Error   string
}

// showDeletionPage handles GET /delete-account.
func (h *Handlers) showDeletionPage(w http.ResponseWriter, r *http.Request) {
	h.renderDeletionPage(w, r, deletionPage{Step: deletionStepEmail}, nil)
}

// submitDeletionPage handles POST /delete-account. The form's step field names the step that was on screen.
func (h *Handlers) submitDeletionPage(w http.ResponseWriter, r *http.Request) {
	page := deletionPage{Step: r.PostFormValue("step"), Email: r.PostFormValue("email"), Code: r.PostFormValue("code")}
	if page.Step != deletionStepCode && page.Step != deletionStepTwoStep {
		page.Step = deletionStepCode
		err := h.Accounts.RequestDeletionCode(r.Context(), page.Email)
		if err != nil {
			page.Step = deletionStepEmail
		}
		h.renderDeletionPage(w, r, page, err)
		return
	}
	err := h.Accounts.DeleteAccountByEmail(r.Context(), page.Email, account.Credentials{
		Code: page.Code, Password: r.PostFormValue("password"), RecoveryCode: r.PostFormValue("recovery_code"),
	})
	if err == nil {
		page.Step = deletionStepDone
	} else if apperror.From(err).Code == api.ErrorCodePasswordRequired {
		page.Step = deletionStepTwoStep
	}
	h.renderDeletionPage(w, r, page, err)
}

func (h *Handlers) renderDeletionPage(w http.ResponseWriter, r *http.Request, page deletionPage, err error) {
	page.Service = h.ServiceConfig
	status := http.StatusOK
	if err != nil {
		coded := apperror.From(err)
		status, page.Error = http.StatusUnprocessableEntity, deletionMessageByErrorCode[coded.Code]
		switch coded.Code {
		case api.ErrorCodeValidationFailed:
			page.Error = deletionMessageByField[coded.Field]
		case api.ErrorCodeInternalError:
			status = http.StatusInternalServerError
			h.logInternalError(r, err)
		}
	}
	w.Header().Set("Content-Type", "text/html; charset=utf-8")
	w.Header().Set("Content-Security-Policy", deletionPagePolicy)
	w.Header().Set("Referrer-Policy", "no-referrer")
	w.WriteHeader(status)
	// The template fails only when the client has gone.
	_ = deletionPageTemplate.Execute(w, page)
}
