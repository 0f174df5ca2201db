import type { Routes } from '../route';
import { idParams } from '../schemas/common';
import {
  attendeeMessage,
  checkInParams,
  checkInRequest,
  roster,
  rosterEntry,
  sentMessage,
  walkIn,
} from '../schemas/door';

export const doorRefusals = {
  already_checked_in: 409,
  other_session: 409,
  check_in_too_early: 409,
  check_in_too_late: 409,
  ticket_cancelled: 409,
  not_a_ticket: 404,
  check_in_not_allowed: 403,
  not_a_client: 422,
  no_attendees: 409,
} as const;

export const doorRoutes = {
  roster: {
    method: 'GET',
    path: '/sessions/:id/roster',
    summary: 'Everyone who is booked, paying or waiting',
    access: 'sessionStaff',
    params: idParams,
    reply: roster,
  },
  checkIn: {
    method: 'POST',
    path: '/sessions/:id/check-ins',
    summary: 'Checks a ticket in, by its QR code or by its id. By its id, the owner can also correct a no-show',
    access: 'sessionStaff',
    params: idParams,
    body: checkInRequest,
    reply: rosterEntry,
  },
  undoCheckIn: {
    method: 'DELETE',
    path: '/sessions/:id/check-ins/:bookingId',
    summary: 'Takes a check-in back',
    access: 'sessionStaff',
    params: checkInParams,
    reply: rosterEntry,
  },
  addWalkIn: {
    method: 'POST',
    path: '/sessions/:id/walk-ins',
    summary: "Books one of the studio's clients, and checks them in if the door is open",
    access: 'sessionOwner',
    params: idParams,
    body: walkIn,
    reply: rosterEntry,
  },
  message: {
    method: 'POST',
    path: '/sessions/:id/messages',
    summary: 'Sends a message to those who are booked or checked in',
    access: 'sessionStaff',
    params: idParams,
    body: attendeeMessage,
    reply: sentMessage,
  },
} as const satisfies Routes;
