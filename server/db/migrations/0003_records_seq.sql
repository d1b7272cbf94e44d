DROP INDEX "records_seq";--> statement-breakpoint
CREATE INDEX "records_seq" ON "records" USING btree ("user_id","seq") WHERE "records"."seq" > 0;