/*
 * In a browser the router hides a covered screen with display: none, in which a list measures its
 * rows as empty and loses its place. It only moves a hidden tab behind, where the Tab key still
 * reaches it. Both keep their layout instead, and are neither drawn nor focusable.
 */
[aria-hidden='true'][style*='display: none'],
[style*='z-index: -1'] > [aria-hidden='true'] {
	display: flex !important;
	content-visibility: hidden;
}
