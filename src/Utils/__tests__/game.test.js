import { formatQueue, getAgentRole } from '../game';

it('finds the role of an agent by display name', () => {
    expect(getAgentRole('KAY/O')).toBe('initiator');
});

it('returns no role for an unknown agent', () => {
    expect(getAgentRole('Newcomer')).toBeNull();
});

it.each([
    ['hurm', 'Team Deathmatch'],
    ['', 'Custom game'],
    ['futuremode', 'Other mode']
])('formats queue %p as %p', (queueId, expected) => {
    expect(formatQueue(queueId)).toBe(expected);
});
