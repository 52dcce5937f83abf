package main

import (
	"fmt"
	"iter"
	"strings"

	"go.yaml.in/yaml/v3"
)

// listEntries iterates over a mapping in file order. A nil mapping has no entries.
func listEntries(mapping *yaml.Node) iter.Seq2[string, *yaml.Node] {
	return func(yield func(string, *yaml.Node) bool) {
		content := listItems(mapping)
		for index := 0; index+1 < len(content); index += 2 {
			if !yield(content[index].Value, content[index+1]) {
				return
			}
		}
	}
}

func listItems(sequence *yaml.Node) []*yaml.Node {
	if sequence == nil {
		return nil
	}
	return sequence.Content
}

func listValues(sequence *yaml.Node) []string {
	var values []string
	for _, item := range listItems(sequence) {
		values = append(values, item.Value)
	}
	return values
}

// getChild follows keys through nested mappings, and returns nil when one is missing.
func getChild(node *yaml.Node, keys ...string) *yaml.Node {
	if len(keys) == 0 {
		return node
	}
	for key, value := range listEntries(node) {
		if key == keys[0] {
			return getChild(value, keys[1:]...)
		}
	}
	return nil
}

func getValue(mapping *yaml.Node, key string) string {
	if child := getChild(mapping, key); child != nil {
		return child.Value
	}
	return ""
}

func appendEntry(mapping *yaml.Node, key string, value *yaml.Node) {
	mapping.Content = append(mapping.Content, &yaml.Node{Kind: yaml.ScalarNode, Value: key}, value)
}

func newMapping(key, value string) *yaml.Node {
	mapping := &yaml.Node{Kind: yaml.MappingNode, Style: yaml.FlowStyle}
	appendEntry(mapping, key, &yaml.Node{Kind: yaml.ScalarNode, Value: value, Style: yaml.SingleQuotedStyle})
	return mapping
}

// resolveReference returns the target of node's $ref, or node itself when it has none.
func resolveReference(document, node *yaml.Node) (*yaml.Node, error) {
	reference := getValue(node, "$ref")
	if reference == "" {
		return node, nil
	}
	target := getChild(document, strings.Split(strings.TrimPrefix(reference, "#/"), "/")...)
	if target == nil {
		return nil, fmt.Errorf("$ref %q has no target", reference)
	}
	return target, nil
}
