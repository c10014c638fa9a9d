import type { AppErrorCode } from '../i18n';
import type { PendingEdit } from './types';

// An edit holds the whole entity, so a later edit can replace a rejected one without losing its
// content. It takes over the rejected edit's base version, which is the one the server knows.

export function removeEdit(edits: PendingEdit[], removedEdit: PendingEdit): PendingEdit[] {
  return edits.filter(edit => edit.entity.versionId !== removedEdit.entity.versionId);
}

export function findSuccessor(
  edits: PendingEdit[],
  { entity }: PendingEdit,
): PendingEdit | undefined {
  return edits.find(edit => edit.baseVersionId === entity.versionId);
}

export function appendEdit(edits: PendingEdit[], newEdit: PendingEdit): PendingEdit[] {
  const rejectedEdit = edits.find(
    edit => edit.rejectionCode !== null && edit.entity.versionId === newEdit.baseVersionId,
  );
  if (!rejectedEdit) {
    return [...edits, newEdit];
  }
  const rebasedEdit = { ...newEdit, baseVersionId: rejectedEdit.baseVersionId };
  return [...removeEdit(edits, rejectedEdit), rebasedEdit];
}

export function setRejection(
  edits: PendingEdit[],
  rejectedEdit: PendingEdit,
  rejectionCode: AppErrorCode | null,
): PendingEdit[] {
  const { versionId } = rejectedEdit.entity;
  const successor = findSuccessor(edits, rejectedEdit);
  if (successor) {
    return removeEdit(edits, rejectedEdit).map(edit =>
      edit === successor ? { ...edit, baseVersionId: rejectedEdit.baseVersionId } : edit,
    );
  }
  return edits.map(edit =>
    edit.entity.versionId === versionId ? { ...edit, rejectionCode } : edit,
  );
}
