package apperror

// CheckVersion refuses an edit unless it carries storedVersion. It serves input schemas that create
// and edit share, where the version is optional.
func CheckVersion(entityName string, inputVersion *int, storedVersion int) error {
	if inputVersion == nil {
		return NewFieldError("invalidInput", "version", "version is required for an edit.")
	}
	if *inputVersion != storedVersion {
		return NewEditConflict(entityName)
	}
	return nil
}
