ALTER TABLE "push_outbox" DROP CONSTRAINT "push_outbox_precedence_id_pk";--> statement-breakpoint
ALTER TABLE "push_outbox" ADD PRIMARY KEY ("id");--> statement-breakpoint
CREATE INDEX "push_outbox_by_precedence" ON "push_outbox" USING btree ("precedence","id");
