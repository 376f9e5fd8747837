// Staff data is never saved on the device.

import type { Input } from '@tuleruta/contract/api';
import type { Member, MemberFilter, Report, StaffAction } from '@tuleruta/contract/schemas/staff';
import { createPagedQuery, createQuery, type ApiQuery, type PagedQuery } from './queries';

const topic = 'staff';

export const overviewQuery = createQuery('GET /api/staff/overview', { topic });

export const getReportsQuery = (
  query: Input<'GET /api/staff/reports'>['query'],
): PagedQuery<Report> => createPagedQuery('GET /api/staff/reports', { topic, input: { query } });

export const getMembersQuery = (q: string, filter: MemberFilter): PagedQuery<Member> =>
  createPagedQuery('POST /api/staff/people/search', { topic, input: { body: { q, filter } } });

export const getMemberQuery = (id: string): ApiQuery<Member> =>
  createQuery('GET /api/staff/people/:id', { topic, input: { params: { id } } });

export const getStaffActionsQuery = (userId?: string): PagedQuery<StaffAction> =>
  createPagedQuery('GET /api/staff/actions', { topic, input: { query: { userId } } });
