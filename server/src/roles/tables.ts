import type { RoleId } from '@relevo/domain/roles';
import type { VerificationStatus } from '@relevo/domain/statuses';
import type { Generated } from 'kysely';

export interface RoleTables {
  verifications: {
    id: Generated<string>;
    userId: string;
    roleId: RoleId;
    status: Exclude<VerificationStatus, 'none'>;
    answers: Generated<Record<string, boolean>>;
    reason: string | null;
    decidedBy: string | null;
    updatedAt: Date;
  };
  documents: {
    id: Generated<string>;
    verificationId: string;
    position: number;
    fileName: string;
    contentType: 'application/pdf' | 'image/jpeg';
    content: Buffer;
  };
}
