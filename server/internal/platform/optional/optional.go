// Package optional converts between zero values and the pointers that hold optional fields.
package optional

// GetOrZero returns the zero value for a nil pointer.
func GetOrZero[Value any](pointer *Value) (value Value) {
	if pointer != nil {
		value = *pointer
	}
	return value
}

// OmitZero returns nil for the zero value.
func OmitZero[Value comparable](value Value) *Value {
	var zero Value
	if value == zero {
		return nil
	}
	return new(value)
}
