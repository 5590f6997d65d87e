import { useSelector } from 'react-redux';

/** The server's public settings, or null while it has never been reached. */
export const useServerSettings = () => useSelector((state) => state.connection.settings);
