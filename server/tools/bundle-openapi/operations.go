package main

import (
	"bytes"
	"fmt"
	"go/format"
	"os"
	"strings"

	"go.yaml.in/yaml/v3"
)

type operation struct {
	ID     string
	Method string
	Path   string
	Access []string
	node   *yaml.Node
}

func (o operation) getJSONBodySchema() *yaml.Node {
	return getChild(o.node, "requestBody", "content", "application/json", "schema")
}

func listOperations(document *yaml.Node) ([]operation, error) {
	var operations []operation
	for path, methods := range listEntries(getChild(document, "paths")) {
		for method, node := range listEntries(methods) {
			access := listValues(getChild(node, "x-access"))
			if len(access) == 0 {
				return nil, fmt.Errorf("%s %s has no x-access list", method, path)
			}
			operations = append(operations, operation{
				ID:     getValue(node, "operationId"),
				Method: strings.ToUpper(method),
				Path:   path,
				Access: access,
				node:   node,
			})
		}
	}
	return operations, nil
}

func writeOperationTable(outputPath string, operations []operation) error {
	fiberPathReplacer := strings.NewReplacer("{", ":", "}", "")
	var source bytes.Buffer
	fmt.Fprintf(&source, "// %s\n\npackage api\n\n", generatedNotice)
	source.WriteString("// Operations lists every operation of the API.\nvar Operations = []Operation{\n")
	for _, o := range operations {
		fmt.Fprintf(&source,
			"{ID: %q, Method: %q, Path: %q, Access: %#v, HasJSONBody: %t, SkipsIdempotency: %t},\n",
			o.ID, o.Method, fiberPathReplacer.Replace(o.Path), o.Access,
			o.getJSONBodySchema() != nil, getValue(o.node, "x-skip-idempotency") == "true")
	}
	source.WriteString("}\n")
	formatted, err := format.Source(source.Bytes())
	if err != nil {
		return err
	}
	return os.WriteFile(outputPath, formatted, 0o644)
}
