// Package rules holds the product's access, attendance and leave rules as pure functions. They take
// the time as a parameter and do no I/O, so the server and an offline gateway reach the same result.
package rules
