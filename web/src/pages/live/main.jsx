import { showPage } from '../../ui/showPage.jsx';
import { LivePage } from './LivePage.jsx';

showPage(LivePage);
