/** The source of every time that the server stores or compares. `Date` is the real one. */
export interface Clock {
  now(): number;
}
