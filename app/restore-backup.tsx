export { RestoreBackupScreen as default } from '../src/backup/RestoreBackupScreen';
