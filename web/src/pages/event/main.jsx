import { showPage } from '../../ui/showPage.jsx';
import { EventPage } from './EventPage.jsx';

showPage(EventPage);
