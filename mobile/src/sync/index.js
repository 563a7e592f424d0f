// Every queued operation is defined on import, so a background task can send what a screen queued.
import './entries';
import './messages';
