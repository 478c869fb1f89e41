import { createContext, useContext } from 'react';

const ServicesContext = createContext(null);

/**
 * @param {object} props
 * @param {import('./interfaces').Services} props.services
 * @param {import('react').ReactNode} props.children
 */
export function ServicesProvider({ services, children }) {
    return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** @returns {import('./interfaces').Services} */
export function useServices() {
    const services = useContext(ServicesContext);
    if (services === null) {
        throw new Error('useServices() was called outside <ServicesProvider>');
    }
    return services;
}
