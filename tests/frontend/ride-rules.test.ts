import { isMissedByViewer } from '@tuleruta/contract/rides';
import { findNextLeg, listCompletableSeats, listSeatsAwaitingCompletion } from '@/utils/rides';

describe('a ride whose only rider was accepted late', () => {
  const seat = {
    pickup: { place: '', time: null },
    skipped: false,
    completed: false,
    acceptedLate: true,
  };
  const ride = {
    date: '2027-03-01',
    departTime: '07:30',
    returnTime: '16:00',
    role: 'driver',
    skipped: false,
    seats: [seat],
  };

  test('has no shared return leg', () => {
    expect(findNextLeg([ride], new Date('2027-03-01T10:00:00-08:00'))).toBeUndefined();
  });

  test('can be completed', () => {
    expect(listCompletableSeats(ride)).toEqual([seat]);
  });

  test('does not prompt for a completion', () => {
    expect(listSeatsAwaitingCompletion(ride)).toEqual([]);
  });

  test('is hidden from that rider', () => {
    expect(isMissedByViewer({ ...ride, role: 'rider' })).toBe(true);
  });

  test('stays visible to the driver', () => {
    expect(isMissedByViewer(ride)).toBe(false);
  });
});
