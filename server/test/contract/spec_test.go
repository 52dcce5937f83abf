// Package contract_test sends requests that are generated from openapi.yaml to every operation.
//
// A new operation is covered without a change here, unless its valid request needs a row or a value
// that the fixture lacks. TestValidRequestSucceeds then fails: add the row in fixture_test.go and the
// value in overrides_test.go.
package contract_test

import (
	"log"
	"maps"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"

	"lintel/server/internal/api"
	"lintel/server/internal/servertest"
)

type object = servertest.Object

var operations = loadOperations()

type operation struct {
	api.Operation
	spec *openapi3.Operation
	// input describes the whole request as one object, with the properties path, query, and body or form.
	input *openapi3.Schema
}

// field is a parameter or property at a path in an operation's input, such as body.windows[0].from.
type field struct {
	path       string
	schema     *openapi3.Schema
	isRequired bool
}

func loadOperations() []operation {
	document, err := openapi3.NewLoader().LoadFromFile("../../openapi.yaml")
	if err != nil {
		log.Panic(err)
	}
	specsByID := map[string]*openapi3.Operation{}
	for _, pathItem := range document.Paths.Map() {
		for _, spec := range pathItem.Operations() {
			specsByID[spec.OperationID] = spec
		}
	}
	var loaded []operation
	for _, generated := range api.Operations {
		spec := specsByID[generated.ID]
		loaded = append(loaded, operation{Operation: generated, spec: spec, input: buildInputSchema(spec)})
	}
	return loaded
}

func buildInputSchema(spec *openapi3.Operation) *openapi3.Schema {
	parts := map[string]*openapi3.Schema{"path": openapi3.NewObjectSchema(), "query": openapi3.NewObjectSchema()}
	for _, reference := range spec.Parameters {
		parameter := reference.Value
		part := parts[parameter.In].WithPropertyRef(parameter.Name, parameter.Schema)
		if parameter.Required {
			part.Required = append(part.Required, parameter.Name)
		}
	}
	if body := spec.RequestBody; body != nil {
		if content := body.Value.Content.Get("application/json"); content != nil {
			parts["body"] = content.Schema.Value
		} else {
			parts["form"] = body.Value.Content.Get("multipart/form-data").Schema.Value
		}
	}
	return openapi3.NewObjectSchema().WithProperties(parts).WithRequired(slices.Collect(maps.Keys(parts)))
}

// listFields returns every parameter, property and array item of the operation, at any depth.
func (o operation) listFields() []field {
	var fields []field
	for _, part := range (field{schema: o.input}).listChildren() {
		fields = append(fields, part.listDescendants()...)
	}
	return fields
}

func (f field) listDescendants() []field {
	var descendants []field
	for _, child := range f.listChildren() {
		descendants = append(append(descendants, child), child.listDescendants()...)
	}
	return descendants
}

func (f field) listChildren() []field {
	if f.schema.Items != nil {
		return []field{newField(f.path+"[0]", f.schema.Items)}
	}
	var children []field
	for _, name := range slices.Sorted(maps.Keys(f.schema.Properties)) {
		child := newField(strings.TrimPrefix(f.path+"."+name, "."), f.schema.Properties[name])
		child.isRequired = slices.Contains(f.schema.Required, name)
		children = append(children, child)
	}
	return children
}

func newField(path string, reference *openapi3.SchemaRef) field {
	if parts := reference.Value.AllOf; len(parts) == 1 {
		reference = parts[0]
	}
	return field{path: path, schema: reference.Value}
}

// getName returns the name of the property or parameter; for an array's item, that of the array.
func (f field) getName() string {
	return strings.TrimSuffix(f.path[strings.LastIndex(f.path, ".")+1:], "[0]")
}

func (f field) isInJSONBody() bool {
	return strings.HasPrefix(f.path, "body.")
}
