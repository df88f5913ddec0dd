export { BellPermission as BellNotice } from '../../parts/BellPermission';
