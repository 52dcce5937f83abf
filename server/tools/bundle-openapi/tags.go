package main

import (
	"errors"
	"fmt"
	"strings"

	"go.yaml.in/yaml/v3"
)

const extraTagsKey = "x-oapi-codegen-extra-tags"

// validatorRulesByFormat maps a string format to rules of the validation package.
var validatorRulesByFormat = map[string][]string{
	"uuid":         {},
	"date":         {"calendar_year"},
	"date-time":    {"calendar_year"},
	"email":        {"max=254", "text", "email"},
	"time-of-day":  {"time_of_day"},
	"timezone":     {"max=64", "timezone"},
	"country-code": {"iso3166_1_alpha2"},
}

// tagOperationInputs adds validator tags to an operation's parameters and JSON body, because
// oapi-codegen enforces no schema constraint. It fails on an input that has no upper bound.
func tagOperationInputs(document *yaml.Node, operation operation) error {
	for _, item := range listItems(getChild(operation.node, "parameters")) {
		parameter, err := resolveReference(document, item)
		if err != nil {
			return err
		}
		rules, err := buildRules(document, getChild(parameter, "schema"))
		if err != nil {
			return fmt.Errorf("parameter %s: %w", getValue(parameter, "name"), err)
		}
		addTag(parameter, rules)
	}
	if schema := operation.getJSONBodySchema(); schema != nil {
		_, err := buildRules(document, schema)
		return err
	}
	return nil
}

// buildRules returns the rules for a value of the schema, and tags the properties inside it.
func buildRules(document, schemaOrReference *yaml.Node) ([]string, error) {
	schema, err := resolveReference(document, schemaOrReference)
	if err != nil {
		return nil, err
	}
	if values := listValues(getChild(schema, "enum")); len(values) > 0 {
		return []string{"oneof=" + strings.Join(values, " ")}, nil
	}
	switch getValue(schema, "type") {
	case "string":
		return buildStringRules(schema)
	case "integer", "number":
		minimum, maximum := getValue(schema, "minimum"), getValue(schema, "maximum")
		if minimum == "" || maximum == "" {
			return nil, errors.New("a number needs minimum and maximum")
		}
		return []string{"min=" + minimum, "max=" + maximum}, nil
	case "array":
		return buildArrayRules(document, schema)
	default:
		return nil, tagProperties(document, schema)
	}
}

func buildStringRules(schema *yaml.Node) ([]string, error) {
	if getChild(schema, "pattern") != nil {
		return nil, errors.New("pattern is not enforced: use a format, or check the value in the service")
	}
	if rules, found := validatorRulesByFormat[getValue(schema, "format")]; found {
		return rules, nil
	}
	maxLength := getValue(schema, "maxLength")
	if maxLength == "" {
		return nil, errors.New("a string needs maxLength, enum or a known format")
	}
	rules := []string{"max=" + maxLength, "text"}
	if minLength := getValue(schema, "minLength"); minLength != "" {
		rules = append(rules, "not_blank", "min="+minLength)
	}
	return rules, nil
}

func buildArrayRules(document, schema *yaml.Node) ([]string, error) {
	maxItems := getValue(schema, "maxItems")
	if maxItems == "" {
		return nil, errors.New("an array needs maxItems")
	}
	rules := []string{"max=" + maxItems}
	if minItems := getValue(schema, "minItems"); minItems != "" {
		rules = append(rules, "min="+minItems)
	}
	if getValue(schema, "uniqueItems") == "true" {
		rules = append(rules, "unique")
	}
	itemRules, err := buildRules(document, getChild(schema, "items"))
	return append(append(rules, "dive"), itemRules...), err
}

func tagProperties(document, schema *yaml.Node) error {
	for _, part := range listItems(getChild(schema, "allOf")) {
		if _, err := buildRules(document, part); err != nil {
			return err
		}
	}
	for name, propertyOrReference := range listEntries(getChild(schema, "properties")) {
		property, err := resolveReference(document, propertyOrReference)
		if err != nil {
			return err
		}
		rules, err := buildRules(document, property)
		if err != nil {
			return fmt.Errorf("property %s: %w", name, err)
		}
		addTag(property, rules)
	}
	return nil
}

// addTag leaves a tag that is already present, so a schema can state its own.
func addTag(node *yaml.Node, rules []string) {
	if len(rules) > 0 && getChild(node, extraTagsKey) == nil {
		appendEntry(node, extraTagsKey, newMapping("validate", "omitnil,"+strings.Join(rules, ",")))
	}
}
