import { showPage } from '../../ui/showPage.jsx';
import { RoutePage } from './RoutePage.jsx';

showPage(RoutePage);
