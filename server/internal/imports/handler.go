// Package imports creates people and credentials from CSV files.
package imports

import (
	"bytes"
	"context"
	"fmt"

	"lintel/server/internal/api"
	"lintel/server/internal/csvexport"
	"lintel/server/internal/platform"
	"lintel/server/internal/platform/identity"
	"lintel/server/internal/platform/optional"
)

// Handler serves this package's operations.
type Handler struct {
	service *Service
}

// NewHandler returns a Handler on deps.
func NewHandler(deps platform.Dependencies) *Handler {
	return &Handler{service: NewService(deps)}
}

func (h *Handler) ListImports(ctx context.Context, request api.ListImportsRequestObject) (api.ListImportsResponseObject, error) {
	list, err := h.service.ListImports(ctx, identity.GetUser(ctx), request.Params)
	return api.ListImports200JSONResponse(list), err
}

func (h *Handler) GetImport(ctx context.Context, request api.GetImportRequestObject) (api.GetImportResponseObject, error) {
	job, err := h.service.GetImport(ctx, identity.GetUser(ctx), request.ID)
	return api.GetImport200JSONResponse(job), err
}

func (h *Handler) ReadImportColumns(_ context.Context, request api.ReadImportColumnsRequestObject) (api.ReadImportColumnsResponseObject, error) {
	upload, err := readUpload(request.Body)
	if err != nil {
		return nil, err
	}
	layout, err := readLayout(upload)
	return api.ReadImportColumns200JSONResponse(layout), err
}

func (h *Handler) PreviewImport(ctx context.Context, request api.PreviewImportRequestObject) (api.PreviewImportResponseObject, error) {
	upload, err := readUpload(request.Body)
	if err != nil {
		return nil, err
	}
	job, err := h.service.PreviewImport(ctx, identity.GetUser(ctx), upload)
	return api.PreviewImport201JSONResponse(job), err
}

func (h *Handler) CheckImport(ctx context.Context, request api.CheckImportRequestObject) (api.CheckImportResponseObject, error) {
	job, err := h.service.CheckImport(ctx, identity.GetUser(ctx), request.ID, optional.GetOrZero(request.Body.ExcludedRows))
	return api.CheckImport200JSONResponse(job), err
}

func (h *Handler) CommitImport(ctx context.Context, request api.CommitImportRequestObject) (api.CommitImportResponseObject, error) {
	job, err := h.service.CommitImport(ctx, identity.GetUser(ctx), request.ID, optional.GetOrZero(request.Body.ExcludedRows))
	return api.CommitImport200JSONResponse(job), err
}

func (h *Handler) DownloadImportErrors(ctx context.Context, request api.DownloadImportErrorsRequestObject) (api.DownloadImportErrorsResponseObject, error) {
	var file bytes.Buffer
	err := h.service.WriteErrorList(ctx, identity.GetUser(ctx), request.ID, &file)
	response := api.DownloadImportErrors200TextCSVResponse{Body: &file, ContentLength: int64(file.Len())}
	response.Headers.ContentDisposition = csvexport.FormatContentDisposition("import-errors.csv")
	return response, err
}

func (h *Handler) DownloadImportTemplate(_ context.Context, request api.DownloadImportTemplateRequestObject) (api.DownloadImportTemplateResponseObject, error) {
	var file bytes.Buffer
	err := writeTemplate(request.Kind, &file)
	response := api.DownloadImportTemplate200TextCSVResponse{Body: &file, ContentLength: int64(file.Len())}
	response.Headers.ContentDisposition = csvexport.FormatContentDisposition(fmt.Sprintf("%s-template.csv", request.Kind))
	return response, err
}
