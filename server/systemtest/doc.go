// Package systemtest tests the built fretless binary as an operator runs it: outside the checkout, with only the
// settings and procedures in docs/operations.md.
package systemtest
