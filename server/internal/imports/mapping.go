package imports

import (
	"cmp"
	"fmt"
	"maps"
	"slices"
	"strings"

	"lintel/server/internal/api"
	"lintel/server/internal/imports/csvtable"
	"lintel/server/internal/platform/apperror"
	"lintel/server/internal/platform/wording"
)

const (
	maxSampleCount  = 3
	sampledRowCount = 50
)

type columnIndexesByField map[api.ImportField]int

// readLayout describes upload's columns for the mapping step.
func readLayout(upload Upload) (api.ImportLayout, error) {
	table, err := csvtable.Parse(upload.Content, upload.Encoding, isKnownHeader)
	if err != nil {
		return api.ImportLayout{}, err
	}
	layout := api.ImportLayout{
		HeaderRow:        table.Header.Number,
		RowCount:         len(table.Rows),
		SuggestedMapping: suggestMapping(upload.Kind, table.ColumnNames),
	}
	sampledRows := slices.DeleteFunc(table.Rows[:min(len(table.Rows), sampledRowCount)], func(row csvtable.Row) bool {
		return slices.ContainsFunc(row.Cells, isPINLabel)
	})
	for index, name := range table.ColumnNames {
		column := api.ImportColumn{Name: name, IsPIN: isPINLabel(table.Header.Cells[index])}
		if !column.IsPIN {
			column.Samples = listSamples(sampledRows, index)
		}
		layout.Columns = append(layout.Columns, column)
	}
	return layout, nil
}

func listSamples(rows []csvtable.Row, columnIndex int) (samples []string) {
	for _, row := range rows {
		if cell := row.GetCell(columnIndex); cell != "" && len(samples) < maxSampleCount && !slices.Contains(samples, cell) {
			samples = append(samples, cell)
		}
	}
	return samples
}

func suggestMapping(kind api.ImportKind, columnNames []string) api.ImportTextByField {
	columnNamesByKey := map[string]string{}
	for _, name := range slices.Backward(columnNames) {
		columnNamesByKey[buildKey(name)] = name
	}
	mapping := api.ImportTextByField{}
	for _, field := range listMappableFields(kind) {
		for _, key := range fieldDefinitions[field].headerKeys {
			if name, found := columnNamesByKey[key]; found {
				mapping[field] = name
				break
			}
		}
	}
	selectNameColumns(mapping)
	return mapping
}

// selectNameColumns leaves either the full name or its parts in mapping. Beside "Surname" or
// "First name" alone, a column called "Name" is the other part.
func selectNameColumns(mapping api.ImportTextByField) {
	fullName, firstName, lastName := mapping[api.ImportFieldFullName], mapping[api.ImportFieldFirstName], mapping[api.ImportFieldLastName]
	switch {
	case buildKey(fullName) == "name" && (firstName == "") != (lastName == ""):
		mapping[api.ImportFieldFirstName] = cmp.Or(firstName, fullName)
		mapping[api.ImportFieldLastName] = cmp.Or(lastName, fullName)
		delete(mapping, api.ImportFieldFullName)
	case fullName != "":
		delete(mapping, api.ImportFieldFirstName)
		delete(mapping, api.ImportFieldLastName)
	}
}

// resolveMapping finds the columns of upload's mapping, or of the suggested one.
func resolveMapping(upload Upload, table csvtable.Table) (columnIndexesByField, error) {
	mapping := upload.Mapping
	if len(mapping) == 0 {
		mapping = suggestMapping(upload.Kind, table.ColumnNames)
	}
	columns := columnIndexesByField{}
	for _, field := range slices.Sorted(maps.Keys(mapping)) {
		index := slices.Index(table.ColumnNames, mapping[field])
		switch {
		case !slices.Contains(listMappableFields(upload.Kind), field):
			return nil, newMappingError(fmt.Sprintf("A file of %s has no field called “%s”.", upload.Kind, field))
		case index < 0:
			return nil, newMappingError(fmt.Sprintf("This file has no column called “%s”.", mapping[field]))
		case isPINLabel(table.Header.Cells[index]):
			return nil, newMappingError(fmt.Sprintf(
				"Lintel generates PINs, so the column “%s” can't be imported. Rename it if it holds something else.", mapping[field]))
		}
		columns[field] = index
	}
	return columns, columns.checkRequiredFields(upload.Kind)
}

func (c columnIndexesByField) checkRequiredFields(kind api.ImportKind) error {
	var missingFields []string
	for _, field := range requiredFieldsByKind[kind] {
		isJoinedName := field == api.ImportFieldFullName && c.hasField(api.ImportFieldFirstName) && c.hasField(api.ImportFieldLastName)
		if !c.hasField(field) && !isJoinedName {
			missingFields = append(missingFields, fmt.Sprintf("%s (%s)", strings.ToLower(getLabel(field)), field))
		}
	}
	if len(missingFields) > 0 {
		return apperror.NewFieldError("missingColumn", "columnMapping",
			fmt.Sprintf("This file is missing a column for %s.", wording.FormatList(missingFields)))
	}
	return nil
}

func (c columnIndexesByField) hasField(field api.ImportField) bool {
	_, found := c[field]
	return found
}

// getValue returns "" for a field without a column.
func (c columnIndexesByField) getValue(row csvtable.Row, field api.ImportField) string {
	if index, found := c[field]; found {
		return row.GetCell(index)
	}
	if field == api.ImportFieldFullName {
		return strings.TrimSpace(c.getValue(row, api.ImportFieldFirstName) + " " + c.getValue(row, api.ImportFieldLastName))
	}
	return ""
}

func newMappingError(message string) error {
	return apperror.NewFieldError("invalidMapping", "columnMapping", message)
}
