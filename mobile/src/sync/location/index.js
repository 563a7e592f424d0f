import './sharingSwitch';
import './upload';
