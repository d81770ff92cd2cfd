/** Metro extracts an imported stylesheet into the page. */
declare module '*.css';
