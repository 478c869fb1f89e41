/** @typedef {'duelist' | 'controller' | 'initiator' | 'sentinel'} AgentRole */

/** @type {{ name: string, role: AgentRole }[]} In alphabetical order. The API identifies an agent by `name`. */
export const AGENTS = [
    { name: 'Astra', role: 'controller' },
    { name: 'Breach', role: 'initiator' },
    { name: 'Brimstone', role: 'controller' },
    { name: 'Chamber', role: 'sentinel' },
    { name: 'Clove', role: 'controller' },
    { name: 'Cypher', role: 'sentinel' },
    { name: 'Deadlock', role: 'sentinel' },
    { name: 'Fade', role: 'initiator' },
    { name: 'Gekko', role: 'initiator' },
    { name: 'Harbor', role: 'controller' },
    { name: 'Hush', role: 'duelist' },
    { name: 'Iso', role: 'duelist' },
    { name: 'Jett', role: 'duelist' },
    { name: 'KAY/O', role: 'initiator' },
    { name: 'Killjoy', role: 'sentinel' },
    { name: 'Miks', role: 'controller' },
    { name: 'Neon', role: 'duelist' },
    { name: 'Omen', role: 'controller' },
    { name: 'Phoenix', role: 'duelist' },
    { name: 'Raze', role: 'duelist' },
    { name: 'Reyna', role: 'duelist' },
    { name: 'Sage', role: 'sentinel' },
    { name: 'Skye', role: 'initiator' },
    { name: 'Sova', role: 'initiator' },
    { name: 'Tejo', role: 'initiator' },
    { name: 'Veto', role: 'sentinel' },
    { name: 'Viper', role: 'controller' },
    { name: 'Vyse', role: 'sentinel' },
    { name: 'Waylay', role: 'duelist' },
    { name: 'Yoru', role: 'duelist' }
];

/** Agents that pickers list first, covering every role. */
export const COMMON_AGENTS = ['Jett', 'Omen', 'Sova', 'Killjoy', 'Reyna', 'Sage'];
