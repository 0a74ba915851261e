import type { Readable } from 'node:stream';
import {
  AbortMultipartUploadCommand,
  CompleteMultipartUploadCommand,
  CopyObjectCommand,
  CreateMultipartUploadCommand,
  DeleteObjectCommand,
  GetObjectCommand,
  HeadObjectCommand,
  NotFound,
  paginateListObjectsV2,
  paginateListParts,
  PutObjectCommand,
  S3Client,
  UploadPartCommand,
  type Part,
} from '@aws-sdk/client-s3';
import { Upload } from '@aws-sdk/lib-storage';
import { getSignedUrl } from '@aws-sdk/s3-request-presigner';
import { SIGNED_URL_LIFETIME_SEC } from '@/domain/limits';
import type { ObjectPart, ObjectStore } from '@/functions/src/services/interfaces/ObjectStore';

export interface S3Config {
  endpoint: string;
  region: string;
  bucket: string;
  accessKeyId: string;
  secretAccessKey: string;
}

function ignoreMissingUpload(error: Error): null {
  if (error.name === 'NoSuchUpload') return null;
  throw error;
}

export class S3ObjectStore implements ObjectStore {
  private readonly client: S3Client;
  private readonly bucket: string;

  constructor({ endpoint, region, bucket, accessKeyId, secretAccessKey }: S3Config) {
    this.bucket = bucket;
    this.client = new S3Client({
      endpoint,
      region,
      credentials: { accessKeyId, secretAccessKey },
      forcePathStyle: true,
      // The default would sign the checksum of an empty body into every upload URL.
      requestChecksumCalculation: 'WHEN_REQUIRED',
      responseChecksumValidation: 'WHEN_REQUIRED',
    });
  }

  createUploadUrl(key: string, byteCount: number, signedAt: Date): Promise<string> {
    const command = new PutObjectCommand({ Bucket: this.bucket, Key: key, ContentLength: byteCount });
    return getSignedUrl(this.client, command, { expiresIn: SIGNED_URL_LIFETIME_SEC, signingDate: signedAt });
  }

  createDownloadUrl(key: string, signedAt: Date): Promise<string> {
    const command = new GetObjectCommand({ Bucket: this.bucket, Key: key });
    return getSignedUrl(this.client, command, { expiresIn: SIGNED_URL_LIFETIME_SEC, signingDate: signedAt });
  }

  async getByteCount(key: string): Promise<number | null> {
    try {
      const { ContentLength } = await this.client.send(
        new HeadObjectCommand({ Bucket: this.bucket, Key: key }),
      );
      return ContentLength ?? 0;
    } catch (error) {
      if (error instanceof NotFound) return null;
      throw error;
    }
  }

  async readObject(key: string): Promise<Readable> {
    const { Body } = await this.client.send(new GetObjectCommand({ Bucket: this.bucket, Key: key }));
    return Body as Readable;
  }

  async writeObject(key: string, body: Buffer, contentType: string): Promise<void> {
    await this.client.send(
      new PutObjectCommand({ Bucket: this.bucket, Key: key, Body: body, ContentType: contentType }),
    );
  }

  async writeStream(key: string, body: Readable, contentType: string): Promise<void> {
    const params = { Bucket: this.bucket, Key: key, Body: body, ContentType: contentType };
    await new Upload({ client: this.client, params }).done();
  }

  async createMultipartUpload(key: string): Promise<string> {
    const { UploadId } = await this.client.send(
      new CreateMultipartUploadCommand({ Bucket: this.bucket, Key: key }),
    );
    if (!UploadId) throw new Error(`the store returned no UploadId for key ${key}`);
    return UploadId;
  }

  createPartUrl(key: string, uploadId: string, part: ObjectPart, signedAt: Date): Promise<string> {
    const command = new UploadPartCommand({
      ...this.getUploadInput(key, uploadId),
      PartNumber: part.partNumber,
      ContentLength: part.byteCount,
    });
    return getSignedUrl(this.client, command, { expiresIn: SIGNED_URL_LIFETIME_SEC, signingDate: signedAt });
  }

  async listParts(key: string, uploadId: string): Promise<ObjectPart[]> {
    const parts = (await this.readParts(key, uploadId).catch(ignoreMissingUpload)) ?? [];
    return parts.map(({ PartNumber = 0, Size = 0 }) => ({ partNumber: PartNumber, byteCount: Size }));
  }

  async completeMultipartUpload(key: string, uploadId: string): Promise<void> {
    const Parts = (await this.readParts(key, uploadId)).map(({ PartNumber, ETag }) => ({ PartNumber, ETag }));
    await this.client.send(
      new CompleteMultipartUploadCommand({
        ...this.getUploadInput(key, uploadId),
        MultipartUpload: { Parts },
      }),
    );
  }

  async abortMultipartUpload(key: string, uploadId: string): Promise<void> {
    await this.client
      .send(new AbortMultipartUploadCommand(this.getUploadInput(key, uploadId)))
      .catch(ignoreMissingUpload);
  }

  async copyObject(sourceKey: string, destinationKey: string): Promise<void> {
    await this.client.send(
      new CopyObjectCommand({
        Bucket: this.bucket,
        Key: destinationKey,
        CopySource: `${this.bucket}/${sourceKey}`,
      }),
    );
  }

  async deleteObject(key: string): Promise<void> {
    await this.client.send(new DeleteObjectCommand({ Bucket: this.bucket, Key: key }));
  }

  async deletePrefix(prefix: string): Promise<void> {
    for await (const page of paginateListObjectsV2(
      { client: this.client },
      { Bucket: this.bucket, Prefix: prefix },
    )) {
      const keys = (page.Contents ?? []).flatMap((object) => object.Key ?? []);
      await Promise.all(keys.map((key) => this.deleteObject(key)));
    }
  }

  private getUploadInput(key: string, uploadId: string): { Bucket: string; Key: string; UploadId: string } {
    return { Bucket: this.bucket, Key: key, UploadId: uploadId };
  }

  private async readParts(key: string, uploadId: string): Promise<Part[]> {
    const parts: Part[] = [];
    for await (const page of paginateListParts({ client: this.client }, this.getUploadInput(key, uploadId)))
      parts.push(...(page.Parts ?? []));
    // SeaweedFS lists a part once for each time that it was sent.
    return [...new Map(parts.map((part) => [part.PartNumber, part])).values()];
  }
}
