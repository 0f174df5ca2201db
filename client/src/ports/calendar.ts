export interface CalendarEvent {
  title: string;
  startsAt: Date;
  endsAt: Date;
  timezone: string;
  location: string;
  notes: string;
}

export interface DeviceCalendar {
  /** Opens the phone's event editor, filled in. Android never tells whether the event was saved. */
  propose(event: CalendarEvent): Promise<'saved' | 'closed' | 'denied'>;
}
