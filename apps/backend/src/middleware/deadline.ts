/** Gives each request a signal that ends its calls to Google, at the deadline or when the app hangs up. */
import type { RequestHandler } from 'express';

declare module 'express-serve-static-core' {
  interface Locals {
    deadline: AbortSignal;
  }
}

export const startDeadline =
  (deadlineMs: number): RequestHandler =>
  (_request, response, next) => {
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), deadlineMs);
    response.once('close', () => {
      clearTimeout(timer);
      deadline.abort();
    });
    response.locals.deadline = deadline.signal;
    next();
  };
