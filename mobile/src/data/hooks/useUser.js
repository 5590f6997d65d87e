import { useSelector } from 'react-redux';

/** The signed-in rider's profile with their `contact`, as stored on the phone. */
export const useUser = () => useSelector((state) => state.session.user);
