export { default as NoteScreen } from './notes/note-screen';
export { default as ProjectScreen } from './projects/project-screen';
export { default as SessionScreen } from './sessions/session-screen';
export { default as WorkbenchScreen } from './workbench-screen';
